import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';

const EDITS_PER_REQUEST = 1000;

/** The edits that make a project with its tasks. A task is a title, or its fields. */
export function costume({ tasks = [], ...fields } = {}) {
  const project = { id: randomUUID(), character: 'Frieren', currency: 'USD', ...fields };
  const toTask = (task) => ({
    id: randomUUID(),
    projectId: project.id,
    ...(typeof task === 'string' ? { title: task } : task),
  });
  return [
    { kind: 'project', record: project },
    ...tasks.map((task) => ({ kind: 'task', record: toTask(task) })),
  ];
}

/** Stores edits on the server, as if another device of the account had sent them. */
export async function seedAccount(server, account, edits) {
  const firstStamp = server.clock.now().getTime() - edits.length;
  const stamped = edits.map((edit, index) => {
    const stamp = new Date(firstStamp + index).toISOString();
    return { ...edit, record: { createdAt: stamp, updatedAt: stamp, ...edit.record } };
  });

  for (let start = 0; start < stamped.length; start += EDITS_PER_REQUEST) {
    const batch = { edits: stamped.slice(start, start + EDITS_PER_REQUEST) };
    const { status, body } = await server.post('/sync', batch, { token: account.token });
    expect(status, body.message).toBe(200);
    expect(body.results.filter((result) => result.status >= 300)).toEqual([]);
  }
}
