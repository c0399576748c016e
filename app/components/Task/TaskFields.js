import { useWatch } from 'react-hook-form';
import { reminderAfterDueChange } from '../../../core/planning/due';
import { suggestPieces } from '../../../core/planning/groups';
import { isDueAfterDeadline } from '../../../core/planning/pace';
import { TASK_STATUSES, TASK_TYPES } from '../../../core/tasks';
import { TYPE_ICONS } from '../../constants/icons';
import { useStash } from '../../hooks/useStash';
import { longDay } from '../../utils/format';
import { t } from '../../utils/i18n';
import { optionsFor } from '../../utils/options';
import { Bound } from '../ui/Bound';
import { Chip } from '../ui/Chip';
import { ChipGroup } from '../ui/ChipGroup';
import { DateField } from '../ui/DateField';
import { FormText } from '../ui/TextField';
import { View } from '../ui/View';
import { AmountField } from './AmountField';

const MAX_SUGGESTIONS = 8;
const REMINDER_MINUTES = [null, 0, 60, 1440, 2880, 10080];
const FITS_ON_A_LINE = 32;
const WRAPPING = { multiline: true, blurOnSubmit: true, submitBehavior: 'blurAndSubmit' };
const DIRTY = { shouldDirty: true };

export const typeOptions = () =>
  TASK_TYPES.map((value) => ({
    value,
    title: t(`task.type.${value}`),
    icon: TYPE_ICONS[value],
    iconTone: value,
  }));

const reminderOptions = (current) =>
  [...new Set([...REMINDER_MINUTES, current])].map((value) => ({
    value,
    title: t([`task.reminder.${value}`, 'task.reminder.other'], { count: value }),
  }));

function PieceField({ form, project, readOnly }) {
  const tasks = useStash((stash) => stash.tasksOf(project.id));
  const typed = useWatch({ control: form.control, name: 'piece' });
  const suggestions = readOnly ? [] : suggestPieces(typed, tasks).slice(0, MAX_SUGGESTIONS);
  return (
    <View>
      <FormText
        control={form.control}
        name="piece"
        label={t('task.field.piece')}
        placeholder={t('task.pieceExample')}
        readOnly={readOnly}
      />
      <View className="flex-row flex-wrap gap-x-2">
        {suggestions.map((piece) => (
          <Chip
            key={piece}
            title={piece}
            label={t('task.usePiece', { piece })}
            onPress={() => form.setValue('piece', piece, DIRTY)}
          />
        ))}
      </View>
    </View>
  );
}

function DueFields({ form, project, readOnly }) {
  const { control } = form;
  const [dueDate, minutes] = useWatch({ control, name: ['dueDate', 'reminderMinutesBefore'] });
  const resetReminder = (day) =>
    form.setValue('reminderMinutesBefore', reminderAfterDueChange(form.getValues(), day), DIRTY);
  return (
    <>
      <Bound
        as={DateField}
        control={control}
        name="dueDate"
        label={t('task.field.dueDate')}
        hint={
          isDueAfterDeadline({ dueDate }, project) &&
          t('task.afterDeadlineHint', { day: longDay(project.deadline) })
        }
        disabled={readOnly}
        onChange={resetReminder}
      />
      {Boolean(dueDate) && (
        <Bound
          as={ChipGroup}
          control={control}
          name="reminderMinutesBefore"
          label={t('task.field.reminder')}
          options={reminderOptions(minutes)}
          disabled={readOnly}
        />
      )}
    </>
  );
}

/** The fields that most tasks use. */
export function TaskFields({ form, project, reading, readOnly, onSubmit }) {
  const { control } = form;
  const isLong = form.formState.defaultValues.title.length > FITS_ON_A_LINE;
  const chips = { as: ChipGroup, control, disabled: readOnly };
  const text = { control, readOnly, onSubmitEditing: onSubmit };
  return (
    <>
      <FormText {...text} name="title" label={t('task.field.title')} {...(isLong && WRAPPING)} />
      <Bound
        {...chips}
        name="status"
        label={t('task.field.status')}
        options={optionsFor('task.status', TASK_STATUSES)}
      />
      <Bound {...chips} name="type" label={t('task.field.type')} options={typeOptions()} />
      <AmountField
        {...text}
        name="cost"
        label={t('task.field.cost')}
        reading={reading}
        blankHint={t('task.costHint')}
      />
      <DueFields form={form} project={project} readOnly={readOnly} />
      <PieceField form={form} project={project} readOnly={readOnly} />
    </>
  );
}
