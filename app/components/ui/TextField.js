import { useController } from 'react-hook-form';
import { Field, fieldBox } from './Field';
import { Input } from './Input';

export function TextField({ label, error, hint, className, ...input }) {
  return (
    <Field label={label} error={error} hint={hint} className={className}>
      <Input
        aria-label={label}
        aria-invalid={Boolean(error)}
        textAlignVertical={input.multiline ? 'top' : 'center'}
        className={`${fieldBox(error, input.readOnly)} py-3 focus:border-accent-ink ${input.multiline ? 'min-h-28' : ''}`}
        {...input}
      />
    </Field>
  );
}

/** A text field bound to react-hook-form. */
export function FormText({ control, name, ...props }) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
