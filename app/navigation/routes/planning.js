import { ProjectDetailScreen } from '../../screens/ProjectDetailScreen';
import { ProjectEditScreen } from '../../screens/ProjectEditScreen';
import { SearchScreen } from '../../screens/SearchScreen';
import { ShoppingScreen } from '../../screens/ShoppingScreen';
import { SpendingScreen } from '../../screens/SpendingScreen';
import { SpendingTasksScreen } from '../../screens/SpendingTasksScreen';
import { TaskEditScreen } from '../../screens/TaskEditScreen';

export const planningRoutes = [
  { name: 'ProjectDetail', path: 'projects/:projectId', screen: () => ProjectDetailScreen },
  { name: 'ProjectEdit', path: 'edit-project', screen: () => ProjectEditScreen, sheet: true },
  { name: 'TaskEdit', path: 'tasks/:taskId', screen: () => TaskEditScreen, sheet: true },
  { name: 'Search', path: 'search', screen: () => SearchScreen },
  { name: 'Shopping', path: 'shopping', screen: () => ShoppingScreen },
  { name: 'Spending', path: 'spending', screen: () => SpendingScreen },
  { name: 'SpendingTasks', path: 'spending/tasks', screen: () => SpendingTasksScreen },
];
