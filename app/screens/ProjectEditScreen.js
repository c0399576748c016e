import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { projectAsTyped, projectForm } from '../../core/planning/forms';
import { changeProject, createProject, deleteProject, withRoom } from '../actions/projects';
import { PhotoField } from '../components/Picture/PhotoField';
import { CurrencyField } from '../components/Project/CurrencyField';
import { StarterChips } from '../components/Project/Starters';
import { AmountField } from '../components/Task/AmountField';
import { Bound } from '../components/ui/Bound';
import { Button } from '../components/ui/Button';
import { DateField } from '../components/ui/DateField';
import { IconButton } from '../components/ui/IconButton';
import { Missing } from '../components/ui/Missing';
import { Notice } from '../components/ui/Notice';
import { SheetScreen } from '../components/ui/Sheet';
import { FormText } from '../components/ui/TextField';
import { View } from '../components/ui/View';
import { useRecordForm } from '../hooks/useRecordForm';
import { isOwn, readOnlyReason } from '../store/builds';
import { stash } from '../store/stash';
import { usualCurrency } from '../store/usualCurrency';
import { locale } from '../utils/format';
import { t } from '../utils/i18n';

const blankProject = () => ({
  character: '',
  budget: null,
  currency: usualCurrency(),
  deadline: null,
  coverKey: null,
});

function CoverField({ value, onChange }) {
  return (
    <PhotoField
      label={t('project.field.cover')}
      max={1}
      value={value ? [value] : []}
      onChange={([key = null]) => onChange(key)}
    />
  );
}

function ProjectSheet({ project, navigation }) {
  const isNew = !project.id;
  const stored = { stored: project.budget, storedCurrency: project.currency, locale };
  const { form, submit, leave } = useRecordForm(
    { ...projectAsTyped(project, locale), starterIds: [] },
    ({ currency }) => projectForm({ ...stored, currency })
  );
  const { control } = form;
  const currency = useWatch({ control, name: 'currency' });

  const create = submit((values) =>
    withRoom(() => {
      leave();
      createProject(values, form.getValues('starterIds'));
    })
  );
  const change = submit((_, changes) => {
    leave();
    if (Object.keys(changes).length > 0) changeProject(project, changes);
  });
  const save = isNew ? create : change;
  const remove = () => deleteProject(project, () => leave(navigation.popToTop));
  const text = { control, onSubmitEditing: save };

  return (
    <SheetScreen
      title={t(isNew ? 'project.new' : 'project.edit')}
      actions={
        !isNew && (
          <IconButton kind="plain" icon="trash-2" label={t('common.delete')} onPress={remove} />
        )
      }
      footer={<Button title={t('common.save')} onPress={save} />}>
      <FormText
        {...text}
        name="character"
        label={t('project.field.character')}
        autoCapitalize="words"
        autoFocus={isNew}
      />
      <FormText {...text} name="series" label={t('project.field.series')} autoCapitalize="words" />
      <View className="flex-row gap-3">
        <AmountField
          {...text}
          name="budget"
          label={t('project.field.budget')}
          reading={{ ...stored, currency }}
          blankHint={t('project.budgetHint')}
          className="flex-1"
        />
        <Bound as={CurrencyField} control={control} name="currency" className="min-w-24" />
      </View>
      {!isNew && currency !== project.currency && (
        <Notice tone="warn" text={t('project.notConverted', { currency })} />
      )}
      <Bound as={DateField} control={control} name="deadline" label={t('project.field.deadline')} />
      {isNew && <Bound as={StarterChips} control={control} name="starterIds" />}
      <Bound as={CoverField} control={control} name="coverKey" />
    </SheetScreen>
  );
}

export function ProjectEditScreen({ route, navigation }) {
  const projectId = route.params?.projectId;
  // Read once, so that a change from another device never takes away what is being typed.
  const [project] = useState(() => {
    if (!projectId) return blankProject();
    const found = stash.get('project', projectId);
    return found && isOwn(found) && !readOnlyReason(found) ? found : null;
  });
  if (project) return <ProjectSheet project={project} navigation={navigation} />;
  return (
    <SheetScreen title={t('project.edit')}>
      <Missing />
    </SheetScreen>
  );
}
