export const MAX_EDITS = 1000;
export const MAX_RECORDS = 200_000;
export const MAX_WAIT_SECONDS = 55;

function rank({ kind, record, deleted }) {
  if (kind !== 'project') return 2;
  return deleted || record.archived ? 0 : 1;
}

/** Projects that free a place on the plan go first, then the other projects, then their tasks. */
export const inSendingOrder = (edits) => [...edits].sort((one, other) => rank(one) - rank(other));
