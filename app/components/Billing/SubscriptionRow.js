import { useNavigation } from '@react-navigation/native';
import { usePlanSummary } from '../../hooks/usePlanSummary';
import { t } from '../../utils/i18n';
import { MenuRow } from '../ui/MenuRow';

/** Says which plan is in force, and opens the Paywall. */
export function SubscriptionRow() {
  const navigation = useNavigation();
  return (
    <MenuRow
      icon="star"
      title={t('billing.title')}
      detail={usePlanSummary().text}
      onPress={() => navigation.navigate('Paywall')}
    />
  );
}
