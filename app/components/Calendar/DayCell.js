import { memo } from 'react';
import { longDay } from '../../utils/format';
import { t } from '../../utils/i18n';
import { Icon } from '../ui/Icon';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { View } from '../ui/View';
import { DEADLINE_ICON, EVENT_ICON, TypeDot } from './marks';

function describe({ day, isToday, dots, tasks, deadlines, events }) {
  const types = dots.map(({ type }) => t(`task.type.${type}`)).join(', ');
  return [
    longDay(day),
    isToday && t('common.today'),
    events > 0 && t('calendar.events', { count: events }),
    deadlines > 0 && t('calendar.deadlines', { count: deadlines }),
    tasks > 0 && t('calendar.tasks', { count: tasks, types }),
  ]
    .filter(Boolean)
    .join(', ');
}

function numberLook({ selected, isToday, inMonth }) {
  if (selected) return { face: 'border-accent bg-accent', tone: 'on-accent' };
  if (isToday) return { face: 'border-accent', tone: 'accent-ink' };
  return { face: 'border-transparent', tone: inMonth ? 'ink' : 'quiet' };
}

function Cell(props) {
  const { day, inMonth, selected, dots, deadlines, events, onSelect } = props;
  const { face, tone } = numberLook(props);
  return (
    <Tap
      label={describe(props)}
      aria-pressed={selected}
      accessibilityState={{ selected }}
      className="flex-1 items-center gap-0.5 py-0.5"
      style={SEVEN_ACROSS}
      onPress={() => onSelect(day)}>
      <View className={`h-8 w-8 items-center justify-center rounded-badge border-[1.5px] ${face}`}>
        <Text variant={inMonth ? 'smallStrong' : 'small'} tone={tone} maxFontSizeMultiplier={1.4}>
          {Number(day.slice(-2))}
        </Text>
      </View>
      <View className="flex-row flex-wrap items-center justify-center gap-0.5 px-0.5">
        {events > 0 && <Icon name={EVENT_ICON} size={11} />}
        {deadlines > 0 && <Icon name={DEADLINE_ICON} size={11} />}
        {dots.map((dot) => (
          <TypeDot key={dot.type} {...dot} />
        ))}
      </View>
    </Tap>
  );
}

// Seven cells of the usual touch width would not fit a small phone.
const SEVEN_ACROSS = { minWidth: 0 };

// Every edit makes new dots for every day, and few of them differ.
const looksTheSame = (before, after) => JSON.stringify(before) === JSON.stringify(after);

/** `onSelect` must be stable. */
export const DayCell = memo(Cell, looksTheSame);
