import { useMemo, useState } from 'react';
import { filterTasks } from '../../core/planning/filters';
import { groupByStatus, piecesOf } from '../../core/planning/groups';
import { sorted, TASK_ORDERS } from '../../core/planning/order';
import { isDone } from '../../core/tasks';
import { usePreferences } from '../store/preferences';
import { taskRow } from '../utils/listRows';
import { useFilters } from './useFilters';
import { useToday } from './useToday';

const NO_FILTERS = { types: [], due: [], sort: 'due' };

const statusRows = (tasks, narrow, isDoneOpen) =>
  groupByStatus(narrow(tasks)).flatMap((group) => [
    { id: group.key, type: 'status', group },
    ...(group.key === 'done' && !isDoneOpen ? [] : group.tasks.map(taskRow)),
  ]);

// A piece's figures cover all of its tasks, whatever the filter shows.
const pieceRows = (tasks, narrow) =>
  piecesOf(tasks).flatMap((piece) => {
    const shown = narrow(piece.tasks);
    if (shown.length === 0) return [];
    const openFirst = [...shown.filter((task) => !isDone(task)), ...shown.filter(isDone)];
    return [{ id: `piece:${piece.key}`, type: 'piece', piece }, ...openFirst.map(taskRow)];
  });

/** A project's tasks as the flat rows of its list, with the controls that shape them. */
export function useTaskGroups(tasks) {
  const groupBy = usePreferences((preferences) => preferences.groupTasksBy);
  const filters = useFilters(NO_FILTERS);
  const [isDoneOpen, setDoneOpen] = useState(false);
  const today = useToday();
  const { values } = filters;

  const rows = useMemo(() => {
    const narrow = (some) => sorted(filterTasks(some, values, today), TASK_ORDERS[values.sort]);
    return groupBy === 'piece' ? pieceRows(tasks, narrow) : statusRows(tasks, narrow, isDoneOpen);
  }, [tasks, groupBy, values, isDoneOpen, today]);

  return { rows, groupBy, filters, isDoneOpen, setDoneOpen };
}
