import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { taskAsTyped, taskForm } from '../../core/planning/forms';
import { changeTask, deleteTask, duplicateTask } from '../actions/tasks';
import { ReadOnlyNotice } from '../components/Project/ReadOnlyNotice';
import { TaskExtras } from '../components/Task/TaskExtras';
import { TaskFields } from '../components/Task/TaskFields';
import { Button } from '../components/ui/Button';
import { IconButton } from '../components/ui/IconButton';
import { Missing } from '../components/ui/Missing';
import { SheetScreen } from '../components/ui/Sheet';
import { askReminderPermission } from '../device/reminders';
import { useReadOnlyReason } from '../hooks/useReadOnlyReason';
import { useRecordForm } from '../hooks/useRecordForm';
import { isOwn } from '../store/builds';
import { stash } from '../store/stash';
import { locale } from '../utils/format';
import { t } from '../utils/i18n';

function TaskSheet({ task, home }) {
  const projectOf = (id) => stash.get('project', id) ?? home;
  const readingIn = ({ currency }) => ({
    stored: task.cost,
    storedCurrency: home.currency,
    currency,
    locale,
  });
  const { form, submit, leave } = useRecordForm(
    taskAsTyped(task, home.currency, locale),
    ({ projectId }) => taskForm(readingIn(projectOf(projectId)))
  );
  const project = projectOf(useWatch({ control: form.control, name: 'projectId' }));
  const reason = useReadOnlyReason(home.id);
  const readOnly = Boolean(reason);

  const keep = (changes) => {
    leave();
    if (Object.keys(changes).length > 0) changeTask(task, changes);
    if (Number.isInteger(changes.reminderMinutesBefore)) askReminderPermission();
  };
  const save = submit((_, changes) => keep(changes));
  const duplicate = submit((values, changes) => {
    keep(changes);
    duplicateTask({ ...task, ...values });
  });
  const remove = () => {
    leave();
    deleteTask(stash.get('task', task.id) ?? task);
  };

  const actions = (
    <>
      <IconButton kind="plain" icon="copy" label={t('task.duplicate')} onPress={duplicate} />
      {isOwn(home) && (
        <IconButton kind="plain" icon="trash-2" label={t('common.delete')} onPress={remove} />
      )}
    </>
  );
  const shared = { form, project, readOnly };
  return (
    <SheetScreen
      title={t(readOnly ? 'task.view' : 'task.edit')}
      actions={!readOnly && actions}
      footer={!readOnly && <Button title={t('common.save')} onPress={save} />}>
      <ReadOnlyNotice reason={reason} />
      <TaskFields {...shared} reading={readingIn(project)} onSubmit={readOnly ? undefined : save} />
      <TaskExtras {...shared} task={task} home={home} />
    </SheetScreen>
  );
}

export function TaskEditScreen({ route }) {
  // Read once, so that a change from another device never takes away what is being typed.
  const [opened] = useState(() => {
    const task = stash.get('task', route.params.taskId);
    return task && { task, home: stash.get('project', task.projectId) };
  });
  if (opened) return <TaskSheet {...opened} />;
  return (
    <SheetScreen title={t('task.view')}>
      <Missing />
    </SheetScreen>
  );
}
