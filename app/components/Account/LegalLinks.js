import { useQuery } from '@tanstack/react-query';
import { Linking } from 'react-native';
import { billingSetupQuery } from '../../store/billing';
import { t } from '../../utils/i18n';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { showToast } from '../ui/toasts';
import { View } from '../ui/View';

const open = (url) =>
  Linking.openURL(url).catch(() => showToast(t('account.links.failed', { url })));

/** The operator's terms, privacy page and contact address. `agreeing` adds the consent line. */
export function LegalLinks({ agreeing }) {
  const { termsUrl, privacyUrl, contactEmail } = useQuery(billingSetupQuery).data ?? {};
  const links = [
    ['terms', termsUrl],
    ['privacy', privacyUrl],
    ['contact', contactEmail && `mailto:${contactEmail}`],
  ].filter(([, url]) => url);
  if (links.length === 0) return null;
  return (
    <View>
      {agreeing && Boolean(termsUrl) && (
        <Text variant="small" tone="quiet" className="text-center">
          {t('account.links.agree')}
        </Text>
      )}
      <View className="flex-row flex-wrap justify-center gap-x-5">
        {links.map(([name, url]) => (
          <Tap
            key={name}
            role="link"
            className="items-center justify-center"
            onPress={() => open(url)}>
            <Text variant="small" tone="quiet" className="underline">
              {t(`account.links.${name}`)}
            </Text>
          </Tap>
        ))}
      </View>
    </View>
  );
}
