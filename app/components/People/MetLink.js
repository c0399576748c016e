import { useNavigation } from '@react-navigation/native';
import { useStash } from '../../hooks/useStash';
import { t } from '../../utils/i18n';
import { Card } from '../ui/Card';
import { MenuRow } from '../ui/MenuRow';

/** The way to the Met list, once there is someone in it. */
export function MetLink() {
  const navigation = useNavigation();
  const count = useStash((stash) => stash.list('met').length);
  if (count === 0) return null;
  return (
    <Card small className="mb-3 !py-1">
      <MenuRow
        icon="maximize"
        title={t('people.met.title')}
        detail={t('people.met.count', { count })}
        onPress={() => navigation.navigate('Met')}
      />
    </Card>
  );
}
