import { useNavigation } from '@react-navigation/native';
import { t } from '../../utils/i18n';
import { PillTabs } from '../ui/PillTabs';

/** Flips between showing your code and scanning theirs. `active` is the route that is open. */
export function CodeSwitch({ active }) {
  const navigation = useNavigation();
  const tabs = [
    { value: 'MyCode', title: t('profile.code.title') },
    { value: 'Scan', title: t('profile.code.scan') },
  ];
  return (
    <PillTabs
      tabs={tabs}
      value={active}
      className="flex-1 justify-center"
      onChange={(route) => route !== active && navigation.replace(route)}
    />
  );
}
