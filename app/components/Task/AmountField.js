import { useWatch } from 'react-hook-form';
import { Platform } from 'react-native';
import { toMils } from '../../../core/money/mils';
import { readAmountField } from '../../../core/planning/forms';
import { money } from '../../utils/format';
import { t } from '../../utils/i18n';
import { FormText } from '../ui/TextField';

// iOS's decimal pad has no "x" or "+" for sums, and Android's number pads refuse a comma.
const KEYBOARD = Platform.select({ ios: 'numbers-and-punctuation', android: 'phone-pad' });

/** Takes an amount as people type it, and shows how it was read. */
export function AmountField({ control, name, reading, blankHint, ...props }) {
  const { amount } = readAmountField(useWatch({ control, name }), reading);
  const readAs = amount && t('task.readAs', { amount: money(toMils(amount), reading.currency) });
  return (
    <FormText
      control={control}
      name={name}
      keyboardType={KEYBOARD ?? 'decimal-pad'}
      autoCorrect={false}
      hint={amount === null ? blankHint : readAs}
      {...props}
    />
  );
}
