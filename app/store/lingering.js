import { create } from 'zustand';

const LINGER_MS = 700;

// A task that changes status stays where it is for a moment. Its tick is seen, the next row does
// not slide under the finger, and regrouping the list is kept off the tap's frame.
export const useLingering = create(() => ({ taskIds: [] }));

let timer;

export function settle() {
  clearTimeout(timer);
  useLingering.setState({ taskIds: [] });
}

export function linger(taskId) {
  useLingering.setState(({ taskIds }) => ({ taskIds: [...taskIds, taskId] }));
  clearTimeout(timer);
  timer = setTimeout(settle, LINGER_MS);
}
