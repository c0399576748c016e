import { LegalLinks } from '../components/Account/LegalLinks';
import { Checkout } from '../components/Billing/Checkout';
import { PlanChoice } from '../components/Billing/PlanChoice';
import { BENEFIT_ICONS, LIMIT_FIGURES, PlanComparison } from '../components/Billing/PlanComparison';
import { TestBillingSwitch } from '../components/Billing/TestBillingSwitch';
import { Button } from '../components/ui/Button';
import { Gradient } from '../components/ui/Gradient';
import { Header } from '../components/ui/Header';
import { Mascot } from '../components/ui/Mascot';
import { Notice } from '../components/ui/Notice';
import { QueryStatus } from '../components/ui/QueryStatus';
import { Screen } from '../components/ui/Screen';
import { Scroll } from '../components/ui/Scroll';
import { Text } from '../components/ui/Text';
import { showToast } from '../components/ui/toasts';
import { View } from '../components/ui/View';
import { usePaywall } from '../hooks/usePaywall';
import { usePlanSummary } from '../hooks/usePlanSummary';
import { t } from '../utils/i18n';

function Pitch({ topic }) {
  return (
    <Gradient name="sunset" className="flex-row flex-wrap items-center gap-3 rounded-card p-4">
      <View className="shrink grow basis-[9rem] gap-1">
        <Text role="heading" aria-level={2} variant="heading" tone="on-accent">
          {t(`billing.${topic}.title`, LIMIT_FIGURES)}
        </Text>
        <Text variant="small" tone="on-accent">
          {t(`billing.${topic}.text`, LIMIT_FIGURES)}
        </Text>
      </View>
      <View className="rounded-full bg-paper p-2">
        <Mascot mood={topic === 'subscribed' ? 'cheering' : 'determined'} size={64} />
      </View>
    </Gradient>
  );
}

export function PaywallScreen({ navigation, route }) {
  const { plan, text } = usePlanSummary();
  const paywall = usePaywall({
    onSubscribed() {
      showToast(t('billing.thanks'));
      navigation.goBack();
    },
  });
  const { offer, chosen } = paywall;
  const isFree = plan === 'free';
  const asked = route.params?.reason;
  const reason = Object.hasOwn(BENEFIT_ICONS, asked) ? asked : 'general';
  const subscriberTopic = reason === 'storage' ? 'subscribedAndFull' : 'subscribed';
  const isSelling = isFree && Boolean(chosen);

  return (
    <Screen
      header={<Header title={t('billing.title')} subtitle={text} />}
      footer={isSelling && <Checkout paywall={paywall} />}>
      <Scroll className="gap-3">
        <Pitch topic={isFree ? reason : subscriberTopic} />
        {isFree && <QueryStatus query={offer} className="" />}
        {isFree && offer.isSuccess && !chosen && (
          <Notice tone="warn" icon="alert-circle" text={t('billing.unavailable')} />
        )}
        {isSelling && (
          <PlanChoice plans={offer.data.plans} chosen={chosen} onChoose={paywall.choose} />
        )}
        <PlanComparison reason={reason} />
        {!isFree && offer.data?.manage && (
          <Button
            kind="outline"
            icon="external-link"
            title={t('billing.manage')}
            onPress={offer.data.manage}
          />
        )}
        <Text variant="small" tone="quiet" className="text-center">
          {t('billing.smallPrint', LIMIT_FIGURES)}
        </Text>
        {isSelling && (
          <Button
            kind="plain"
            small
            title={t('billing.restore')}
            busy={paywall.restoring}
            disabled={paywall.buying}
            onPress={paywall.restore}
          />
        )}
        {isSelling && offer.data.isTest && <TestBillingSwitch />}
        <LegalLinks />
      </Scroll>
    </Screen>
  );
}
