export const peopleRoutes = [
  { name: 'Person', path: 'u/:shareSlug?', beforeWelcome: true },
  { name: 'Scan', path: 'scan' },
  { name: 'Met', path: 'met' },
  { name: 'AddFriend', path: 'friends/add' },
  { name: 'Blocked', path: 'friends/blocked' },
  { name: 'Comments', path: 'activity/:activityId' },
];
