import { explainProjectLimit } from '../../actions/projects';
import { t } from '../../utils/i18n';
import { Notice } from '../ui/Notice';

export function ReadOnlyNotice({ reason }) {
  if (!reason) return null;
  const seePlans = { title: t('project.seePlans'), onPress: explainProjectLimit };
  return (
    <Notice
      tone="warn"
      icon={reason === 'archived' ? 'archive' : 'lock'}
      text={t(`project.readOnlyBecause.${reason}`)}
      action={reason === 'locked' ? seePlans : undefined}
    />
  );
}
