// Rows for a list that mixes headings with other things.

export const taskRow = (task) => ({ id: task.id, type: 'task', task });

/** Rows under a counted heading, or nothing when there are none. */
export const section = (id, rows) =>
  rows.length === 0 ? [] : [{ id, type: 'heading', count: rows.length }, ...rows];
