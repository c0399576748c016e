import { isShared } from '../../core/collaborators';
import { chooseCollaborators, stopCollaborating } from '../actions/collaborators';
import { MemberRow } from '../components/Collaborator/MemberRow';
import { ReadOnlyNotice } from '../components/Project/ReadOnlyNotice';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { Header } from '../components/ui/Header';
import { Missing } from '../components/ui/Missing';
import { QueryStatus } from '../components/ui/QueryStatus';
import { Screen } from '../components/ui/Screen';
import { Scroll } from '../components/ui/Scroll';
import { Text } from '../components/ui/Text';
import { View } from '../components/ui/View';
import { useAccountGate } from '../hooks/useAccountGate';
import { useReadOnlyReason } from '../hooks/useReadOnlyReason';
import { useStash } from '../hooks/useStash';
import { useTeammates } from '../hooks/useTeammates';
import { isOwn } from '../store/builds';
import { t } from '../utils/i18n';

function Members({ project, add }) {
  const { membersOf, myId, query } = useTeammates();
  const owned = isOwn(project);
  return (
    <>
      <QueryStatus query={query} className="" />
      <Text tone="quiet">
        {t(owned ? 'collaborators.forOwner' : 'collaborators.forCollaborator', {
          character: project.character,
        })}
      </Text>
      <View>
        {membersOf(project).map((member) => (
          <MemberRow key={member.id} {...member} project={project} isMe={member.id === myId} />
        ))}
      </View>
      {owned && add && <Button {...add} />}
      {!owned && (
        <Button
          kind="danger"
          icon="log-out"
          title={t('collaborators.leave')}
          onPress={() => stopCollaborating(project)}
        />
      )}
    </>
  );
}

function Crew({ project }) {
  const withAccount = useAccountGate();
  const reason = useReadOnlyReason(project.id);
  const add = !reason && {
    icon: 'user-plus',
    title: t('collaborators.add'),
    onPress: () => withAccount(() => chooseCollaborators(project.id)),
  };
  return (
    <View className="gap-3">
      <ReadOnlyNotice reason={reason} />
      {isShared(project) ? (
        <Members project={project} add={add} />
      ) : (
        <EmptyState
          mood="happy"
          title={t('collaborators.empty.title')}
          text={t('collaborators.empty.text', { character: project.character })}
          action={add}
        />
      )}
    </View>
  );
}

export function CollaboratorsScreen({ route }) {
  const project = useStash((stash) => stash.get('project', route.params.projectId));
  return (
    <Screen header={<Header title={t('collaborators.title')} />}>
      <Scroll>{project ? <Crew project={project} /> : <Missing />}</Scroll>
    </Screen>
  );
}
