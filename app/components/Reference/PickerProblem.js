import { useNavigation } from '@react-navigation/native';
import { useLimits } from '../../hooks/useLimits';
import { t } from '../../utils/i18n';
import { Notice } from '../ui/Notice';
import { storageSize } from './StorageMeter';

/** Why the last pictures from `useReferencePicker` were not added, if they were not. */
export function PickerProblem({ picker }) {
  const navigation = useNavigation();
  const limit = storageSize(useLimits().storageBytes);
  if (picker.error) return <Notice tone="danger" icon="alert-circle" text={picker.error} />;
  if (!picker.overQuota) return null;
  const openPaywall = () => navigation.navigate('Paywall', { reason: 'storage' });
  return (
    <Notice
      tone="danger"
      icon="hard-drive"
      text={t('references.storage.full', { limit })}
      action={{ title: t('references.storage.plans'), onPress: openPaywall }}
    />
  );
}
