import { Gradient } from '../ui/Gradient';
import { Text } from '../ui/Text';
import { monthOf } from './eventText';

export function DayTile({ day }) {
  return (
    <Gradient
      aria-hidden
      name="blue"
      className="min-h-14 min-w-14 items-center justify-center rounded-control px-1.5 py-1">
      <Text variant="label" tone="on-accent" maxFontSizeMultiplier={1.3}>
        {monthOf(day)}
      </Text>
      <Text variant="heading" tone="on-accent" maxFontSizeMultiplier={1.3}>
        {Number(day.slice(8))}
      </Text>
    </Gradient>
  );
}
