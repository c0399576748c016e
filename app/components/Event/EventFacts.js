import { placeOf } from '../../../core/events/place';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { View } from '../ui/View';
import { DayTile } from './DayTile';
import { daysOf } from './eventText';

function Fact({ icon, text }) {
  return (
    <View className="flex-row items-center gap-2.5">
      <Icon name={icon} size={18} tone="accent-ink" />
      <Text selectable className="flex-1">
        {text}
      </Text>
    </View>
  );
}

export function EventFacts({ event }) {
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <DayTile day={event.startDate} />
        <Text
          role="heading"
          aria-level={2}
          variant="heading"
          maxFontSizeMultiplier={1.4}
          className="min-w-0 flex-1">
          {event.name}
        </Text>
      </View>
      <Fact icon="calendar" text={daysOf(event)} />
      <Fact icon="map-pin" text={placeOf(event)} />
      {Boolean(event.description) && (
        <Text selectable tone="quiet">
          {event.description}
        </Text>
      )}
    </Card>
  );
}
