import { Chip } from './Chip';
import { Field } from './Field';
import { View } from './View';

/** `options` are `{ value, title, icon? }`. With `multiple`, `value` is an array. */
export function ChipGroup({ label, options, value, onChange, multiple, disabled, ...field }) {
  const isChosen = (option) => (multiple ? value.includes(option) : value === option);
  const choose = (option) => {
    if (!multiple) return onChange(option);
    return onChange(isChosen(option) ? value.filter((v) => v !== option) : [...value, option]);
  };
  return (
    <Field label={label} {...field}>
      <View
        role={multiple ? 'group' : 'radiogroup'}
        aria-label={label}
        className="-my-1 flex-row flex-wrap gap-x-2">
        {options
          .filter((option) => !disabled || isChosen(option.value))
          .map(({ value: option, ...chip }) => (
            <Chip
              key={String(option)}
              role={multiple ? 'checkbox' : 'radio'}
              selected={isChosen(option)}
              disabled={disabled}
              onPress={() => choose(option)}
              {...chip}
            />
          ))}
      </View>
    </Field>
  );
}
