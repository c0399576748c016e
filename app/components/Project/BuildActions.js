import { useNavigation } from '@react-navigation/native';
import { archiveProject, unarchiveProject } from '../../actions/projects';
import { useShareToFeed } from '../../hooks/useShareToFeed';
import { isOwn } from '../../store/builds';
import { t } from '../../utils/i18n';
import { Icon } from '../ui/Icon';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { View } from '../ui/View';

function RoundAction({ icon, title, onPress }) {
  return (
    <Tap label={title} className="grow items-center gap-1" onPress={onPress}>
      <View className="h-10 w-10 items-center justify-center rounded-full bg-chip">
        <Icon name={icon} size={18} tone="accent-ink" />
      </View>
      <Text variant="tiny" tone="quiet">
        {title}
      </Text>
    </Tap>
  );
}

export function BuildActions({ project, readOnly }) {
  const navigation = useNavigation();
  const shareToFeed = useShareToFeed();
  const open = (screen) => () => navigation.navigate(screen, { projectId: project.id });
  const owned = isOwn(project);
  return (
    <View className="flex-row flex-wrap gap-x-1 gap-y-2">
      {!readOnly && (
        <RoundAction icon="clipboard" title={t('project.import')} onPress={open('Import')} />
      )}
      {owned && (
        <RoundAction icon="send" title={t('project.share')} onPress={() => shareToFeed(project)} />
      )}
      <RoundAction
        icon="users"
        title={t('project.collaborators')}
        onPress={open('Collaborators')}
      />
      {owned && (
        <RoundAction
          icon={project.archived ? 'rotate-ccw' : 'archive'}
          title={t(project.archived ? 'project.unarchive' : 'project.archive')}
          onPress={() => (project.archived ? unarchiveProject : archiveProject)(project)}
        />
      )}
    </View>
  );
}
