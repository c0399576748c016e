import { befriend } from './befriend.js';
import { projectEdit, pushEdits, taskEdit } from './edits.js';
import { signUp } from './signUp.js';

/** Makes `friends` the owner's friends, and adds them to a project that is on the server. */
export async function addToProject(owner, projectId, friends) {
  for (const friend of friends) await befriend(owner, friend);
  const userIds = friends.map(({ id }) => id);
  const { status, body } = await owner.post(`/projects/${projectId}/collaborators`, { userIds });
  if (status !== 204) throw new Error(`Adding collaborators answered ${status}: ${body.message}`);
}

/** A subscriber's project with one task, and two collaborators who are not each other's friends. */
export async function aCrew(server) {
  const owner = await signUp(server, { plan: 'pro', displayName: 'Wren' });
  const moth = await signUp(server, { displayName: 'Moth' });
  const fern = await signUp(server, { displayName: 'Fern' });
  const project = projectEdit();
  const task = taskEdit(project);
  await pushEdits(owner, project, task);
  await addToProject(owner, project.record.id, [moth, fern]);
  return { owner, moth, fern, project, task };
}
