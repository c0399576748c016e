import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useLeaveGuard } from './useLeaveGuard';

/**
 * A screen's form, which asks before typing is lost. `schemaFor(typed)` gives its rules, and
 * `submit(handler)` calls `handler(values, changes)`, where `changes` are the fields edited.
 */
export function useRecordForm(defaultValues, schemaFor) {
  const form = useForm({
    defaultValues,
    resolver: (typed, ...rest) => zodResolver(schemaFor(typed))(typed, ...rest),
  });
  const leave = useLeaveGuard(form.formState.isDirty);
  const submit = (handler) =>
    form.handleSubmit((values) => {
      const isEdited = (name) =>
        String(form.getValues(name)) !== String(form.formState.defaultValues[name]);
      handler(values, Object.fromEntries(Object.entries(values).filter(([n]) => isEdited(n))));
    });
  return { form, submit, leave };
}
