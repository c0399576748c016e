import { openURL } from 'expo-linking';
import { describeSocial } from '../../../core/profiles/socials';
import { socialIcon } from '../../constants/socialIcons';
import { t } from '../../utils/i18n';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { showToast } from '../ui/toasts';

export function SocialLink({ social }) {
  const { network, name, label, url } = describeSocial(social);
  return (
    <Card
      small
      role="link"
      label={t('profile.socialLink', { name, label })}
      className="flex-row items-center gap-2.5"
      onPress={() => openURL(url).catch(() => showToast(t('profile.code.failed')))}>
      <Icon name={socialIcon(network)} size={18} tone="accent-ink" />
      <Text variant="strong">{name}</Text>
      <Text tone="quiet" className="min-w-0 flex-1 text-right">
        {label}
      </Text>
      <Icon name="arrow-up-right" size={18} tone="quiet" />
    </Card>
  );
}
