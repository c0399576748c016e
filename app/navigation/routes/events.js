export const eventRoutes = [
  { name: 'EventDetail', path: 'events/:eventId' },
  { name: 'EventSubmit', path: 'submit-event', sheet: true },
];
