import { useController } from 'react-hook-form';

/** Binds any control that takes `value`, `onChange` and `error` to a field of a form. */
export function Bound({ as: Control, control, name, onChange, ...props }) {
  const { field, fieldState } = useController({ control, name });
  const change = (value) => {
    onChange?.(value);
    field.onChange(value);
  };
  return (
    <Control value={field.value} onChange={change} error={fieldState.error?.message} {...props} />
  );
}
