import { useNavigation } from '@react-navigation/native';
import { t } from '../../utils/i18n';
import { SubscriptionRow } from '../Billing/SubscriptionRow';
import { Card } from '../ui/Card';
import { MenuRow } from '../ui/MenuRow';

export function ProfileMenu() {
  const { navigate } = useNavigation();
  const row = (name, icon, route) => {
    const title = t(`profile.rows.${name}`);
    return { icon, title, onPress: () => navigate(route) };
  };
  return (
    <Card>
      <MenuRow {...row('references', 'image', 'References')} />
      <MenuRow {...row('backup', 'archive', 'Backup')} />
      <SubscriptionRow />
      <MenuRow {...row('settings', 'settings', 'Settings')} />
    </Card>
  );
}
