import { TRIAL_DAYS } from '../../../core/plans';
import { t } from '../../utils/i18n';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

const OUTCOMES_TO_EXPLAIN = ['pending', 'nothingToRestore'];

/** What will be billed and when, how the last try went, and the Subscribe button. */
export function Checkout({ paywall: { chosen, subscribe, buying, restoring, outcome, error } }) {
  const terms = { days: TRIAL_DAYS, price: chosen.price, period: t(`billing.${chosen.id}.period`) };
  return (
    <>
      {error && <Notice tone="danger" icon="alert-circle" text={error.message} />}
      {OUTCOMES_TO_EXPLAIN.includes(outcome) && <Notice text={t(`billing.${outcome}`)} />}
      <Text variant="smallStrong" className="text-center">
        {t(chosen.trial ? 'billing.withTrial' : 'billing.withoutTrial', terms)}
      </Text>
      <Button
        title={t('billing.subscribe')}
        busy={buying}
        disabled={restoring}
        onPress={subscribe}
      />
    </>
  );
}
