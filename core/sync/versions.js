// A version is `{ record, deleted }`: one state of a record, named by its `updatedAt`.

export const stampOf = (version) => Date.parse(version.record.updatedAt);

/** A stamp for an edit made at `now`, later than the version that it was made on. */
export function stampAfter(updatedAt, now) {
  const earliest = updatedAt ? Date.parse(updatedAt) + 1 : 0;
  return new Date(Math.max(earliest, now.getTime())).toISOString();
}

export const earlierOf = (one, other) => (Date.parse(one) <= Date.parse(other) ? one : other);

// What a person typed, without the fields that the stash and the server keep for themselves.
// Records have passed their schema, which puts the fields in one order.
function contentOf({ record, deleted }) {
  if (deleted) return 'deleted';
  const { updatedAt, createdAt, ownerId, collaboratorIds, arrival, eventId, userId, ...typed } =
    record;
  return JSON.stringify(typed);
}

export const sameContent = (one, other) => contentOf(one) === contentOf(other);

export const sameVersion = (one, other) =>
  stampOf(one) === stampOf(other) && sameContent(one, other);

/** The latest stamp wins. A tie goes by content, so the order of arrival never matters. */
export function beats(challenger, holder) {
  const lead = stampOf(challenger) - stampOf(holder);
  return lead === 0 ? contentOf(challenger) > contentOf(holder) : lead > 0;
}
