import { dotsFor, firstDayOf, monthOf } from '../../../core/calendar';
import { locale } from '../../utils/format';
import { t } from '../../utils/i18n';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { View } from '../ui/View';
import { DayCell } from './DayCell';

const dayFormat = (options) => new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' });
const monthNames = dayFormat({ month: 'long', year: 'numeric' });
const weekdayNames = dayFormat({ weekday: 'short' });

export function MonthGrid({ month, weeks, agenda, day: selectedDay, today, selectDay, turnMonth }) {
  // Keyed by position, so that turning the month redraws the cells instead of making new ones.
  function drawCell(day, column) {
    const { tasks, deadlines, events } = agenda.get(day);
    return (
      <DayCell
        key={column}
        day={day}
        inMonth={monthOf(day) === month}
        isToday={day === today}
        selected={day === selectedDay}
        dots={dotsFor(tasks)}
        tasks={tasks.length}
        deadlines={deadlines.length}
        events={events.length}
        onSelect={selectDay}
      />
    );
  }

  return (
    <Card>
      <View className="-m-2.5">
        <View className="flex-row items-center">
          <IconButton
            kind="plain"
            icon="chevron-left"
            label={t('calendar.previous')}
            onPress={() => turnMonth(-1)}
          />
          <Text
            role="heading"
            aria-level={2}
            aria-live="polite"
            variant="name"
            className="flex-1 text-center">
            {monthNames.format(new Date(firstDayOf(month)))}
          </Text>
          <IconButton
            kind="plain"
            icon="chevron-right"
            label={t('calendar.next')}
            onPress={() => turnMonth(1)}
          />
        </View>
        <View aria-hidden className="flex-row pb-1">
          {weeks[0].map((day) => (
            <Text
              key={day}
              variant="tiny"
              tone="quiet"
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
              className="flex-1 text-center">
              {weekdayNames.format(new Date(day))}
            </Text>
          ))}
        </View>
        {weeks.map((week, row) => (
          <View key={row} className="flex-row">
            {week.map(drawCell)}
          </View>
        ))}
      </View>
    </Card>
  );
}
