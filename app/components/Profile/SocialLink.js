import { openURL } from 'expo-linking';
import { describeSocial } from '../../../core/profiles/socials';
import { socialIcon } from '../../constants/socialIcons';
import { t } from '../../utils/i18n';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { showToast } from '../ui/toasts';
import { View } from '../ui/View';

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
      <View className="flex-1 flex-row flex-wrap justify-between gap-x-2.5">
        <Text variant="strong">{name}</Text>
        <Text tone="quiet" className="max-w-full">
          {label}
        </Text>
      </View>
      <Icon name="arrow-up-right" size={18} tone="quiet" />
    </Card>
  );
}
