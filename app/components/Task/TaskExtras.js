import { openURL } from 'expo-linking';
import { useState } from 'react';
import { MAX_TASK_IMAGES } from '../../../core/records/schemas';
import { useStash } from '../../hooks/useStash';
import { activeBuilds, isOwn, readOnlyReason } from '../../store/builds';
import { t } from '../../utils/i18n';
import { AssigneeField } from '../Collaborator/AssigneeField';
import { PhotoField } from '../Picture/PhotoField';
import { Bound } from '../ui/Bound';
import { Button } from '../ui/Button';
import { Picker } from '../ui/Picker';
import { FormText } from '../ui/TextField';

function ProjectField({ form, from, to }) {
  const options = useStash(activeBuilds)
    .filter(({ project }) => isOwn(project) && !readOnlyReason(project))
    .map(({ project }) => ({
      value: project.id,
      title: project.character,
      detail: project.series,
    }));
  if (options.length < 2) return null;
  return (
    <Bound
      as={Picker}
      control={form.control}
      name="projectId"
      label={t('task.field.project')}
      options={options}
      hint={to.currency !== from.currency && t('project.notConverted', { currency: to.currency })}
      onChange={() => form.setValue('assigneeId', null, { shouldDirty: true })}
    />
  );
}

/** The rarer fields, folded away until the task uses one. */
export function TaskExtras({ form, task, home, project, readOnly }) {
  const isUsed = Boolean(task.notes || task.link || task.imageKeys.length > 0 || task.assigneeId);
  const [isOpen, setOpen] = useState(isUsed);
  const { control } = form;
  if (!isOpen) {
    return (
      <Button
        kind="plain"
        icon="chevron-down"
        title={t('task.more')}
        onPress={() => setOpen(true)}
      />
    );
  }
  return (
    <>
      <FormText
        control={control}
        name="notes"
        label={t('task.field.notes')}
        multiline
        readOnly={readOnly}
      />
      <FormText
        control={control}
        name="link"
        label={t('task.field.link')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        readOnly={readOnly}
      />
      {Boolean(task.link) && (
        <Button
          small
          kind="outline"
          icon="external-link"
          title={t('task.openLink')}
          onPress={() => openURL(task.link)}
        />
      )}
      <Bound
        as={PhotoField}
        control={control}
        name="imageKeys"
        label={t('task.field.images')}
        max={MAX_TASK_IMAGES}
        disabled={readOnly}
      />
      <Bound
        as={AssigneeField}
        control={control}
        name="assigneeId"
        project={project}
        disabled={readOnly}
      />
      {!readOnly && isOwn(home) && <ProjectField form={form} from={home} to={project} />}
    </>
  );
}
