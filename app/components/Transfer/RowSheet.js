import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { taskAsTyped, taskForm } from '../../../core/planning/forms';
import { locale } from '../../utils/format';
import { t } from '../../utils/i18n';
import { TaskFields } from '../Task/TaskFields';
import { Button } from '../ui/Button';
import { FormSheet } from '../ui/FormSheet';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { FormText } from '../ui/TextField';
import { shownText } from './ImportRow';

function typedValues({ task, problems }, project) {
  const unset = { imageKeys: [], assigneeId: null, reminderMinutesBefore: task.dueDate ? 0 : null };
  const values = taskAsTyped(
    { ...unset, ...task, projectId: project.id },
    project.currency,
    locale
  );
  // A cost that could not be read comes back as it was written, so that it cannot pass as 0.
  const unread = problems.find(({ field, code }) => field === 'cost' && code !== 'extra_cells');
  return { ...values, cost: unread?.typed ?? values.cost };
}

/** Corrects one row, or makes a task of a line that was not taken for one, or leaves it out. */
export function RowSheet({ row, project, onEdit, onClose }) {
  const { currency } = project;
  const reading = { stored: row.task.cost, storedCurrency: currency, currency, locale };
  const form = useForm({
    defaultValues: typedValues(row, project),
    resolver: zodResolver(taskForm(reading)),
  });
  const finish = (edit) => {
    onEdit(edit);
    onClose();
  };
  const save = form.handleSubmit((values) => finish({ task: { ...row.task, ...values } }));
  const isTask = row.kind === 'task';
  const footer = (
    <>
      <Button title={t(isTask ? 'common.save' : 'transfer.row.makeTask')} onPress={save} />
      {isTask && (
        <Button
          kind="plain"
          title={t('transfer.row.leaveOut')}
          onPress={() => finish({ leaveOut: true })}
        />
      )}
    </>
  );
  return (
    <FormSheet
      form={form}
      title={t('transfer.row.title', { line: row.line })}
      footer={footer}
      onClose={onClose}>
      <Text variant="small" tone="quiet" selectable>
        {shownText(row)}
      </Text>
      {isTask &&
        row.problems.map(({ code, message }) => (
          <Notice key={code} tone="warn" icon="alert-triangle" text={message} />
        ))}
      <TaskFields form={form} project={project} reading={reading} onSubmit={save} />
      <FormText control={form.control} name="notes" label={t('task.field.notes')} multiline />
      <FormText
        control={form.control}
        name="link"
        label={t('task.field.link')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </FormSheet>
  );
}
