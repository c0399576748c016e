import { useMemo } from 'react';
import { tasksBehind } from '../../core/planning/spending';
import { summarize } from '../../core/progress';
import { shareName } from '../components/Spending/shareName';
import { TaskRow } from '../components/Task/TaskRow';
import { EmptyState } from '../components/ui/EmptyState';
import { Header } from '../components/ui/Header';
import { List } from '../components/ui/List';
import { Screen } from '../components/ui/Screen';
import { useSpendingScope } from '../hooks/useSpendingScope';
import { money } from '../utils/format';
import { t } from '../utils/i18n';

/** The tasks behind one figure or slice of the spending view. */
export function SpendingTasksScreen({ route }) {
  const { projectId, by, slice = '' } = route.params ?? {};
  const { builds, currency } = useSpendingScope(route.params);
  const tasks = useMemo(() => tasksBehind(builds, by, slice), [builds, by, slice]);
  const { total, forecast } = summarize(tasks);
  const subtitle =
    total > 0 && t('spending.tasksAndTotal', { count: total, total: money(forecast, currency) });
  return (
    <Screen header={<Header title={shareName(by, slice, tasks[0])} subtitle={subtitle} />}>
      <List
        data={tasks}
        renderItem={({ item }) => (
          <TaskRow task={item} stays place={projectId ? 'piece' : 'project'} />
        )}
        ListEmptyComponent={<EmptyState title={t('spending.noTasks')} />}
      />
    </Screen>
  );
}
