// A row here is `{ before, after, seq }`: a stored record as it was, as it is now, and its number.
import { sql } from 'kysely';
import { rowWriter } from '../db/builtOnce.js';
import { writeBody } from './storedBody.js';

const insert = rowWriter((trx, rows) => trx.insertInto('record').values(rows));

// PostgreSQL takes whatever is in a list of values for text.
const NUMBER_COLUMNS = ['seq', 'wonTie'];
function givenValue(column) {
  const value = sql.ref(`given.${column}`);
  return [column, NUMBER_COLUMNS.includes(column) ? sql`cast(${value} as bigint)` : value];
}

function buildUpdate(trx, rows, shared) {
  const columns = Object.keys(rows[0]);
  const values = rows.map((row) => sql`(${sql.join(Object.values(row))})`);
  const changed = columns.filter((column) => column !== 'key');
  return trx
    .with(`given(${columns.join(', ')})`, () => sql`(values ${sql.join(values)})`)
    .updateTable('record')
    .set({ ...Object.fromEntries(changed.map(givenValue)), ...shared })
    .from('given')
    .whereRef('record.key', '=', 'given.key');
}
// A writer keeps the statements for one set of columns.
const updateAlike = rowWriter(buildUpdate);
const updateEach = rowWriter(buildUpdate);

const ownColumns = ({ after, seq }) => ({ key: after.key, body: writeBody(after), seq });

/** The columns that the rows of one push mostly have in common. */
const sharedColumns = ({ after }) => ({
  state: after.state,
  editorId: after.editorId,
  deviceId: after.deviceId,
  wonTie: after.wonTie,
  heldBy: after.heldBy ?? null,
});

const changingColumns = (row) => ({
  projectId: row.after.projectId,
  ...ownColumns(row),
  ...sharedColumns(row),
});

function allColumns(row) {
  const { kind, record, ownerId } = row.after;
  return { kind, id: record.id, ownerId, ...changingColumns(row) };
}

const staysAndShares = ({ before, after }, shared) =>
  after.projectId === before.projectId &&
  after.state === shared.state &&
  after.editorId === shared.editorId &&
  after.deviceId === shared.deviceId &&
  after.wonTie === shared.wonTie &&
  (after.heldBy ?? null) === shared.heldBy;

export async function writeRows(trx, rows) {
  // Passing a value takes longer than storing it, so the rows that are like the last pass few.
  const shared = sharedColumns(rows.at(-1));
  const [added, alike, others] = [[], [], []];
  for (const row of rows) {
    if (!row.before) added.push(allColumns(row));
    else if (staysAndShares(row, shared)) alike.push(ownColumns(row));
    else others.push(changingColumns(row));
  }
  await insert(trx, added);
  await updateAlike(trx, alike, shared);
  await updateEach(trx, others);
}
