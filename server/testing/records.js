import { randomUUID } from 'node:crypto';

let lastStamp = 0;

/** Now, and later than every stamp given out before. */
export function nextStamp() {
  lastStamp = Math.max(lastStamp + 1, Date.now());
  return new Date(lastStamp).toISOString();
}

const fresh = (fields) => ({ id: randomUUID(), updatedAt: nextStamp(), ...fields });

export const aProject = (fields) => fresh({ character: 'Frieren', currency: 'USD', ...fields });
export const aTask = (project, fields) => fresh({ projectId: project.id, title: 'Wig', ...fields });
export const aPlan = (fields) => {
  const days = { startDate: '2099-05-01', endDate: '2099-05-02' };
  return fresh({
    going: true,
    event: { name: 'Con', venue: 'Hall', city: 'Leeds', ...days },
    ...fields,
  });
};

/** The edit that changes `record`, as a device that has seen it would send it. */
export const editOf = (kind, record, changes, rest) => ({
  kind,
  record: { ...record, updatedAt: nextStamp(), ...changes },
  baseUpdatedAt: record.updatedAt,
  ...rest,
});

/** Sends edits as an account from `signUp`, and returns their results. */
export async function push(account, edits, deviceId) {
  const { status, body } = await account.post('/sync', { edits, deviceId, senderId: deviceId });
  if (status !== 200) throw new Error(`POST /sync answered ${status}: ${body.message}`);
  return body.results;
}

/** Every page since a cursor, as one. */
export async function pull(account, since = '') {
  const { body } = await account.get(`/sync?since=${since}`);
  if (!body.more) return body;
  const rest = await pull(account, body.cursor);
  const joined = (field) => [...body[field], ...rest[field]];
  return { ...rest, changes: joined('changes'), notices: joined('notices') };
}
