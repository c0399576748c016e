import { EventDetailScreen } from '../../screens/EventDetailScreen';
import { EventSubmitScreen } from '../../screens/EventSubmitScreen';

export const eventRoutes = [
  { name: 'EventDetail', path: 'events/:eventId', screen: () => EventDetailScreen },
  { name: 'EventSubmit', path: 'submit-event', screen: () => EventSubmitScreen, sheet: true },
];
