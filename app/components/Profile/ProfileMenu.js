import { useNavigation } from '@react-navigation/native';
import { currentPlan } from '../../../core/plans';
import { t } from '../../utils/i18n';
import { Card } from '../ui/Card';
import { MenuRow } from '../ui/MenuRow';

export function ProfileMenu({ user }) {
  const { navigate } = useNavigation();
  const row = (name, icon, route) => {
    const title = t(`profile.rows.${name}`);
    return { icon, title, label: title, onPress: () => navigate(route) };
  };
  return (
    <Card>
      <MenuRow {...row('references', 'image', 'References')} />
      <MenuRow {...row('backup', 'archive', 'Backup')} />
      <MenuRow
        {...row('subscription', 'star', 'Paywall')}
        detail={t(`profile.plans.${currentPlan(user, new Date())}`)}
      />
      <MenuRow {...row('settings', 'settings', 'Settings')} />
    </Card>
  );
}
