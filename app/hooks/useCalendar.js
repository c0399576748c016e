import { getCalendars } from 'expo-localization';
import { useMemo, useState } from 'react';
import { agendaFor, firstDayOf, monthOf, shiftMonth, weeksOf } from '../../core/calendar';
import { sorted, TASK_ORDERS } from '../../core/planning/order';
import { stash } from '../store/stash';
import { useSettled } from './useSettled';
import { useStash } from './useStash';
import { useToday } from './useToday';

// Expo counts Sunday as 1.
const weekStartsOn = (getCalendars()[0].firstWeekday ?? 1) - 1;

const rowsOf = (kind, records) => records.map((record) => ({ id: record.id, kind, record }));

export function useCalendar() {
  const today = useToday();
  // Until a day is chosen, the calendar follows today across midnight.
  const [chosenDay, selectDay] = useState(null);
  const day = chosenDay ?? today;
  const month = monthOf(day);

  const projects = useStash(() => stash.list('project'));
  const tasks = useSettled(() => stash.list('task'));
  const eventPlans = useStash(() => stash.list('eventPlan'));
  const weeks = useMemo(() => weeksOf(month, weekStartsOn), [month]);
  const agenda = useMemo(
    () => agendaFor(weeks.flat(), { projects, tasks, eventPlans }),
    [weeks, projects, tasks, eventPlans]
  );

  const onDay = agenda.get(day);
  const rows = [
    ...rowsOf('event', onDay.events),
    ...rowsOf('deadline', onDay.deadlines),
    ...rowsOf('task', sorted(onDay.tasks, TASK_ORDERS.added)),
  ];

  function turnMonth(by) {
    const next = shiftMonth(month, by);
    selectDay(next === monthOf(today) ? null : firstDayOf(next));
  }

  return { today, day, month, weeks, agenda, rows, selectDay, turnMonth };
}
