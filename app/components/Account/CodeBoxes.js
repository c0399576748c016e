import { useState } from 'react';
import { CODE_LENGTH, digitsIn } from '../../../core/accounts/schemas';
import { t } from '../../utils/i18n';
import { Field } from '../ui/Field';
import { Input } from '../ui/Input';
import { Text } from '../ui/Text';
import { View } from '../ui/View';

const PLACES = Array.from({ length: CODE_LENGTH }, (_, place) => place);

/** One unseen input lies over the boxes, so pasting, autofill and screen readers all work. */
export function CodeBoxes({ value, onChange, error, hint }) {
  const [focused, setFocused] = useState(false);
  const label = t('account.code.label');
  const idle = error ? 'border-danger' : 'border-line';
  const next = focused && Math.min(value.length, CODE_LENGTH - 1);
  return (
    <Field label={label} error={error} hint={hint}>
      <View>
        <View aria-hidden className="flex-row gap-2">
          {PLACES.map((place) => (
            <View
              key={place}
              className={`min-h-14 flex-1 items-center justify-center rounded-control border-2 bg-card ${place === next ? 'border-accent-ink' : idle}`}>
              <Text variant="title" maxFontSizeMultiplier={1.5}>
                {value[place]}
              </Text>
            </View>
          ))}
        </View>
        {/* iOS sends no touches to a view that is wholly transparent. */}
        <Input
          aria-label={label}
          aria-invalid={Boolean(error)}
          className="ios:opacity-[0.02] absolute inset-0 opacity-0"
          value={value}
          onChangeText={(typed) => onChange(digitsIn(typed).slice(0, CODE_LENGTH))}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          caretHidden
        />
      </View>
    </Field>
  );
}
