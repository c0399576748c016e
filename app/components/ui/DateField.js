import { t } from '../../utils/i18n';
import { DayInput } from './DayInput';
import { Field, fieldBox } from './Field';
import { IconButton } from './IconButton';
import { View } from './View';

/** `value` is a day ("2027-02-14") or null. */
export function DateField({ label, value, onChange, disabled, ...field }) {
  return (
    <Field label={label} {...field}>
      <View className={`${fieldBox(field.error, disabled)} flex-row items-center`}>
        <DayInput label={label} value={value} onChange={onChange} disabled={disabled} />
        {Boolean(value) && !disabled && (
          <IconButton
            kind="plain"
            icon="x"
            className="-mr-3"
            label={t('common.clearField', { label })}
            onPress={() => onChange(null)}
          />
        )}
      </View>
    </Field>
  );
}
