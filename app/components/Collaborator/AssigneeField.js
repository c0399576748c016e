import { assigneeIdOf, isShared } from '../../../core/collaborators';
import { useTeammates } from '../../hooks/useTeammates';
import { t } from '../../utils/i18n';
import { ChipGroup } from '../ui/ChipGroup';
import { nameOf } from './nameOf';

export function AssigneeField({ value, onChange, project, disabled }) {
  const { membersOf, myId } = useTeammates({ enabled: false });
  if (!isShared(project)) return null;
  const chosenId = assigneeIdOf({ assigneeId: value }, project);
  const members = membersOf(project)
    .filter(({ id, person }) => person || id === chosenId)
    .map(({ id, person }) => ({
      value: id,
      title: id === myId ? t('collaborators.me') : nameOf(person),
    }));
  return (
    <ChipGroup
      label={t('collaborators.assignee')}
      options={[{ value: null, title: t('collaborators.nobody') }, ...members]}
      value={chosenId}
      onChange={onChange}
      disabled={disabled}
    />
  );
}
