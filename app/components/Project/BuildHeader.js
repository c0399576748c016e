import { useNavigation } from '@react-navigation/native';
import { deleteProject, duplicateProject, editProject } from '../../actions/projects';
import { useCsvExport } from '../../hooks/useCsvExport';
import { useToday } from '../../hooks/useToday';
import { isOwn } from '../../store/builds';
import { t } from '../../utils/i18n';
import { openDialog, showMenu } from '../ui/dialogs';
import { Header } from '../ui/Header';
import { IconButton } from '../ui/IconButton';
import { deadlineOf } from './DeadlineBadge';
import { StarterSheet } from './Starters';

export function BuildHeader({ build, readOnly }) {
  const { project } = build;
  const navigation = useNavigation();
  const exportCsv = useCsvExport();
  const deadline = deadlineOf(build, useToday());
  const showMore = () =>
    showMenu(project.character, [
      !readOnly && {
        icon: 'check-square',
        title: t('starters.add'),
        onPress: () => openDialog(StarterSheet, { project }),
      },
      {
        icon: 'copy',
        title: t('project.duplicate'),
        detail: t('project.duplicateDetail'),
        onPress: () => duplicateProject(project),
      },
      { icon: 'download', title: t('project.export'), onPress: () => exportCsv(project) },
      isOwn(project) && {
        icon: 'trash-2',
        title: t('common.delete'),
        danger: true,
        onPress: () => deleteProject(project, navigation.goBack),
      },
    ]);
  return (
    <Header
      title={project.character}
      subtitle={[deadline?.text, project.series].filter(Boolean).join(' · ')}>
      {isOwn(project) && !readOnly && (
        <IconButton icon="edit-2" label={t('project.edit')} onPress={() => editProject(project)} />
      )}
      <IconButton icon="more-horizontal" label={t('common.more')} onPress={showMore} />
    </Header>
  );
}
