import { AddFriendScreen } from '../../screens/AddFriendScreen';
import { BlockedScreen } from '../../screens/BlockedScreen';
import { CommentsScreen } from '../../screens/CommentsScreen';
import { MetScreen } from '../../screens/MetScreen';
import { PersonScreen } from '../../screens/PersonScreen';
import { ScanScreen } from '../../screens/ScanScreen';

export const peopleRoutes = [
  { name: 'Person', path: 'u/:shareSlug?', screen: () => PersonScreen, beforeWelcome: true },
  { name: 'Scan', path: 'scan', screen: () => ScanScreen },
  { name: 'Met', path: 'met', screen: () => MetScreen },
  { name: 'AddFriend', path: 'friends/add', screen: () => AddFriendScreen },
  { name: 'Blocked', path: 'friends/blocked', screen: () => BlockedScreen },
  { name: 'Comments', path: 'activity/:activityId', screen: () => CommentsScreen },
];
