import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { dateOf, dayOf } from '../../../core/days';
import { useTheme } from '../../theme/ThemeProvider';
import { longDay } from '../../utils/format';
import { t } from '../../utils/i18n';
import { Button } from './Button';
import { Icon } from './Icon';
import { Sheet } from './Sheet';
import { Tap } from './Tap';
import { Text } from './Text';

// The calendar reports nothing for a tap on the day that it opened with, hence the button.
function AppleDayPicker({ label, start, onPick, onClose }) {
  const { isDark, colors } = useTheme();
  const [date, setDate] = useState(start);
  return (
    <Sheet
      title={label}
      onClose={onClose}
      footer={<Button title={t('common.done')} onPress={() => onPick(date)} />}>
      <DateTimePicker
        display="inline"
        value={date}
        accentColor={colors['accent-ink']}
        themeVariant={isDark ? 'dark' : 'light'}
        onValueChange={(_, picked) => setDate(picked)}
      />
    </Sheet>
  );
}

export function DayInput({ label, value, onChange, disabled }) {
  const [start, setStart] = useState(null);
  const shown = value ? longDay(value) : t('common.pickDay');
  const pick = (date) => {
    setStart(null);
    onChange(dayOf(date));
  };
  const open = () => {
    Keyboard.dismiss();
    const date = value ? dateOf(value) : new Date();
    if (Platform.OS === 'ios') setStart(date);
    // As a component, Android's dialog would jump back to `date` whenever the form is drawn again.
    else DateTimePickerAndroid.open({ value: date, onValueChange: (_, picked) => pick(picked) });
  };
  return (
    <>
      <Tap
        label={label}
        aria-valuetext={shown}
        disabled={disabled}
        className="flex-1 flex-row items-center gap-2"
        onPress={open}>
        <Icon name="calendar" size={18} tone="quiet" />
        <Text tone={value ? 'ink' : 'quiet'} className="shrink">
          {shown}
        </Text>
      </Tap>
      {start && (
        <AppleDayPicker label={label} start={start} onPick={pick} onClose={() => setStart(null)} />
      )}
    </>
  );
}
