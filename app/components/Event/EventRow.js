import { memo } from 'react';
import { openEvent } from '../../actions/events';
import { useStash } from '../../hooks/useStash';
import { useToday } from '../../hooks/useToday';
import { shortDay } from '../../utils/format';
import { t } from '../../utils/i18n';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { View } from '../ui/View';
import { DayTile } from './DayTile';
import { daysOf, distanceOf } from './eventText';

/** Children go below the event. */
export const EventRow = memo(function EventRow({ event, children }) {
  const today = useToday();
  const isGoing = useStash((stash) => Boolean(stash.get('eventPlan', event.id)?.going));
  const { name, city, country, distanceKm } = event;
  const distance = distanceKm !== undefined && distanceOf(distanceKm);
  return (
    <Card small testID={distance ? 'event-at-distance' : undefined} className="mb-2 gap-2.5">
      <Tap className="flex-row items-center gap-3" onPress={() => openEvent(event)}>
        <DayTile day={event.startDate} />
        <View className="flex-1">
          <Text variant="strong" numberOfLines={2}>
            {name}
          </Text>
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text variant="small" tone="quiet" className="max-w-full">
              {daysOf(event, (day) => shortDay(day, today))}
            </Text>
            {isGoing && <Badge tone="good" text={t('events.going')} />}
          </View>
          <Text variant="small" tone="quiet" numberOfLines={2}>
            {[distance, `${city}, ${country}`].filter(Boolean).join(' · ')}
          </Text>
        </View>
        <Icon name="chevron-right" size={18} tone="quiet" />
      </Tap>
      {children}
    </Card>
  );
});
