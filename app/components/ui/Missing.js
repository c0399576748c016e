import { useNavigation } from '@react-navigation/native';
import { t } from '../../utils/i18n';
import { EmptyState } from './EmptyState';

/** For a link, a reminder or an open screen whose subject is no longer on this device. */
export function Missing() {
  const navigation = useNavigation();
  return (
    <EmptyState
      title={t('common.missing.title')}
      text={t('common.missing.text')}
      action={{ title: t('common.missing.action'), onPress: navigation.goBack }}
    />
  );
}
