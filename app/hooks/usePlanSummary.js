import { currentPlan } from '../../core/plans';
import { useSession } from '../store/session';
import { locale } from '../utils/format';
import { t } from '../utils/i18n';

const WITH_YEAR = { day: 'numeric', month: 'short', year: 'numeric' };

/** The plan in force, and a line such as "Free trial, until 13 Jan 2027". */
export function usePlanSummary() {
  const user = useSession((session) => session.user);
  const plan = currentPlan(user, new Date());
  const until =
    plan !== 'free' && new Date(user.planExpiresAt).toLocaleDateString(locale, WITH_YEAR);
  return { plan, text: t(`billing.plan.${plan}`, { until }) };
}
