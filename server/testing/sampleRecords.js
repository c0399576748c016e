import { randomUUID } from 'node:crypto';

let lastStamp = 0;

/** Now, and always later than the stamp before it. */
function nextStamp() {
  lastStamp = Math.max(lastStamp + 1, Date.now());
  return new Date(lastStamp).toISOString();
}

const sample = (kind, fields) => ({
  kind,
  record: { id: randomUUID(), ...fields, updatedAt: nextStamp() },
});

/** Edits as `POST /sync` takes them. */
export const projectEdit = (fields) =>
  sample('project', { character: 'Frieren', currency: 'USD', ...fields });
export const taskEdit = (project, fields) =>
  sample('task', { projectId: project.record.id, title: 'Style the wig', ...fields });
export const referenceEdit = (storageKey) =>
  sample('reference', { category: 'prop', storageKey, bytes: 1 });
export const changed = ({ kind, record }, fields) => sample(kind, { ...record, ...fields });
export const deletion = (edit) => ({ ...changed(edit), deleted: true });

/** Sends edits as an account, and throws unless every one is stored. */
export async function pushEdits(account, ...edits) {
  const { status, body } = await account.post('/sync', { edits });
  if (status !== 200 || body.results.some((result) => result.status >= 300)) {
    throw new Error(`The edits were not stored: ${status} ${JSON.stringify(body)}`);
  }
}

/** Every change since `cursor`, over as many pages as it takes. */
export async function pullAll(account, cursor) {
  const { status, body } = await account.get(cursor ? `/sync?since=${cursor}` : '/sync');
  if (status !== 200) throw new Error(`The pull failed: ${status} ${JSON.stringify(body)}`);
  if (!body.more) return body;
  const rest = await pullAll(account, body.cursor);
  return { ...rest, changes: [...body.changes, ...rest.changes] };
}
