import { removeCollaborator } from '../../actions/collaborators';
import { isOwn } from '../../store/builds';
import { t } from '../../utils/i18n';
import { PersonRow } from '../People/PersonRow';
import { IconButton } from '../ui/IconButton';
import { nameOf } from './nameOf';

export function MemberRow({ project, id, person, isMe }) {
  const name = nameOf(person);
  const role = t(id === project.ownerId ? 'collaborators.owner' : 'collaborators.collaborator');
  const remove = isOwn(project) && !isMe && (
    <IconButton
      kind="plain"
      icon="user-minus"
      label={t('collaborators.remove', { name })}
      onPress={() => removeCollaborator(project, id, name)}
    />
  );
  return (
    <PersonRow
      person={person}
      title={isMe ? t('collaborators.you', { name }) : name}
      detail={person ? t('collaborators.detail', { role, username: person.username }) : role}
      end={remove}
    />
  );
}
