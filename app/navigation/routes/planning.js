export const planningRoutes = [
  { name: 'ProjectDetail', path: 'projects/:projectId' },
  { name: 'ProjectEdit', path: 'edit-project', sheet: true },
  { name: 'TaskEdit', path: 'tasks/:taskId', sheet: true },
  { name: 'Search', path: 'search' },
  { name: 'Shopping', path: 'shopping' },
  { name: 'Spending', path: 'spending' },
  { name: 'SpendingTasks', path: 'spending/tasks' },
];
