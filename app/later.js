// What the first screen can do without. A browser loads it as a script of its own, once that screen
// is painted. Each screen is exported under its route's name.
// Run on arrival: the first edit needs the schemas, and every tab must hear of a sign-in.
import '../core/records/kinds.js';
import './device/token';

export { BackgroundWork } from './components/BackgroundWork';
export { ToastHost } from './components/ui/ToastHost';
export { AddFriendScreen as AddFriend } from './screens/AddFriendScreen';
export { BackupScreen as Backup } from './screens/BackupScreen';
export { BlockedScreen as Blocked } from './screens/BlockedScreen';
export { CalendarScreen as Calendar } from './screens/CalendarScreen';
export { CollaboratorsScreen as Collaborators } from './screens/CollaboratorsScreen';
export { CommentsScreen as Comments } from './screens/CommentsScreen';
export { DeleteAccountScreen as DeleteAccount } from './screens/DeleteAccountScreen';
export { EventDetailScreen as EventDetail } from './screens/EventDetailScreen';
export { EventSubmitScreen as EventSubmit } from './screens/EventSubmitScreen';
export { EventsScreen as Events } from './screens/EventsScreen';
export { FriendsScreen as Friends } from './screens/FriendsScreen';
export { ImportScreen as Import } from './screens/ImportScreen';
export { MetScreen as Met } from './screens/MetScreen';
export { MyCodeScreen as MyCode } from './screens/MyCodeScreen';
export { NotSavedScreen as NotSaved } from './screens/NotSavedScreen';
export { PaywallScreen as Paywall } from './screens/PaywallScreen';
export { PersonScreen as Person } from './screens/PersonScreen';
export { ProfileScreen as Profile } from './screens/ProfileScreen';
export { ProfileEditScreen as ProfileEdit } from './screens/ProfileEditScreen';
export { ProjectDetailScreen as ProjectDetail } from './screens/ProjectDetailScreen';
export { ProjectEditScreen as ProjectEdit } from './screens/ProjectEditScreen';
export { ProjectsScreen as Projects } from './screens/ProjectsScreen';
export { ReferencesScreen as References } from './screens/ReferencesScreen';
export { ScanScreen as Scan } from './screens/ScanScreen';
export { SearchScreen as Search } from './screens/SearchScreen';
export { SettingsScreen as Settings } from './screens/SettingsScreen';
export { ShoppingScreen as Shopping } from './screens/ShoppingScreen';
export { SignInScreen as SignIn } from './screens/SignInScreen';
export { SpendingScreen as Spending } from './screens/SpendingScreen';
export { SpendingTasksScreen as SpendingTasks } from './screens/SpendingTasksScreen';
export { TaskEditScreen as TaskEdit } from './screens/TaskEditScreen';
