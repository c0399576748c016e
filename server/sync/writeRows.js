// A row here is `{ before, after, seq }`: a stored record as it was, as it is now, and its number.
import { sql } from 'kysely';
import { rowWriter } from '../db/builtOnce.js';
import { writeBody } from './storedBody.js';

const insert = rowWriter((trx, rows) => trx.insertInto('record').values(rows));

function buildUpdate(trx, rows, shared) {
  const values = rows.map(({ key, body, seq }) => sql`(${key}, ${body}, ${seq})`);
  return trx
    .with('given(key, body, seq)', () => sql`(values ${sql.join(values)})`)
    .updateTable('record')
    .set({ body: sql.ref('given.body'), seq: sql`cast(given.seq as bigint)`, ...shared })
    .from('given')
    .whereRef('record.key', '=', 'given.key');
}
// Leaving out a project that stays the same spares the database an index.
const updateInPlace = rowWriter(buildUpdate);
const updateMoved = rowWriter(buildUpdate);

const ownColumns = ({ after, seq }) => ({ key: after.key, body: writeBody(after), seq });

/** The columns that the rows of one push mostly have in common. */
const sharedColumns = ({ after }) => ({
  state: after.state,
  editorId: after.editorId,
  deviceId: after.deviceId,
  wonTie: after.wonTie,
  heldBy: after.heldBy ?? null,
});

function allColumns(row) {
  const { kind, record, ownerId, projectId } = row.after;
  return { kind, id: record.id, ownerId, projectId, ...ownColumns(row), ...sharedColumns(row) };
}

const movedTo = ({ before, after }) => before.projectId !== after.projectId && after.projectId;

const isAlike = (one, other) =>
  one.after.state === other.after.state &&
  one.after.editorId === other.after.editorId &&
  one.after.deviceId === other.after.deviceId &&
  one.after.wonTie === other.after.wonTie &&
  one.after.heldBy === other.after.heldBy &&
  movedTo(one) === movedTo(other);

function inAlikeGroups(rows) {
  const groups = [];
  for (const row of rows) {
    const group = groups.find((alike) => isAlike(alike[0], row));
    if (group) group.push(row);
    else groups.push([row]);
  }
  return groups;
}

export async function writeRows(trx, rows) {
  await insert(trx, rows.filter(({ before }) => !before).map(allColumns));
  // Passing a value to the database takes longer than storing it, so shared ones are passed once.
  for (const group of inAlikeGroups(rows.filter(({ before }) => before))) {
    const [own, shared] = [group.map(ownColumns), sharedColumns(group[0])];
    const projectId = movedTo(group[0]);
    if (projectId) await updateMoved(trx, own, { ...shared, projectId });
    else await updateInPlace(trx, own, shared);
  }
}
