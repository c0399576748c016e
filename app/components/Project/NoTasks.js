import { useNavigation } from '@react-navigation/native';
import { t } from '../../utils/i18n';
import { Button } from '../ui/Button';
import { openDialog } from '../ui/dialogs';
import { EmptyState } from '../ui/EmptyState';
import { StarterSheet } from './Starters';

export function NoTasks({ project, readOnly }) {
  const navigation = useNavigation();
  if (readOnly) return <EmptyState small title={t('project.noTasks.title')} />;
  return (
    <EmptyState small title={t('project.noTasks.title')} text={t('project.noTasks.text')}>
      <Button
        icon="check-square"
        title={t('starters.add')}
        onPress={() => openDialog(StarterSheet, { project })}
      />
      <Button
        kind="outline"
        icon="clipboard"
        title={t('project.noTasks.paste')}
        onPress={() => navigation.navigate('Import', { projectId: project.id })}
      />
    </EmptyState>
  );
}
