import { openCameraSettings } from '../../device/scanner';
import { t } from '../../utils/i18n';
import { EmptyState } from '../ui/EmptyState';
import { ScrollView } from '../ui/View';

export function CameraOff({ access, onRetry }) {
  const cause = access === 'denied' && !openCameraSettings ? 'deniedInBrowser' : access;
  const action =
    access === 'locked'
      ? { title: t('scan.openSettings'), onPress: openCameraSettings }
      : { title: t('common.retry'), onPress: onRetry };
  return (
    <ScrollView className="flex-1">
      <EmptyState
        title={t(access === 'broken' ? 'scan.camera.brokenTitle' : 'scan.camera.offTitle')}
        text={`${t(`scan.camera.${cause}`)} ${t('scan.camera.otherWays')}`}
        action={action}
      />
    </ScrollView>
  );
}
