import { randomUUID } from 'node:crypto';
import { plainPicture } from './pictures.js';
import { aProject, aTask, push } from './records.js';
import { signUp } from './signUp.js';

/** Stores a plain square of one colour, and gives its key. */
export async function uploadSwatch(account, background) {
  const { body } = await account.post(
    `/media?key=${randomUUID()}`,
    await plainPicture(600, 600, background).jpeg().toBuffer()
  );
  return body.key;
}

/** Sends a project with `total` tasks, of which `done` are done. */
export async function pushBuild(account, { done = 0, total = 0, task, ...fields }) {
  const project = aProject(fields);
  const tasks = Array.from({ length: total }, (_, index) =>
    aTask(project, { status: index < done ? 'done' : 'to_make', ...task })
  );
  await push(account, [
    { kind: 'project', record: project },
    ...tasks.map((record) => ({ kind: 'task', record })),
  ]);
  return project;
}

/** An account with an avatar, a bio, socials and builds on show. */
export async function signUpWithProfile(server, { builds = [], ...changes } = {}) {
  const account = await signUp(server);
  const projects = [];
  for (const build of builds) {
    projects.push(
      await pushBuild(account, { coverKey: await uploadSwatch(account, 'plum'), ...build })
    );
  }
  const { status, body: user } = await account.patch('/me', {
    displayName: 'Moth & Thimble',
    bio: 'Armour, wigs and far too much gold trim.',
    socials: [
      { network: 'instagram', handle: 'moth.thimble' },
      { url: 'https://moth.example/shop' },
    ],
    avatarKey: await uploadSwatch(account, 'teal'),
    showcaseProjectIds: projects.map(({ id }) => id),
    ...changes,
  });
  if (status !== 200) throw new Error(`PATCH /me answered ${status}: ${user.message}`);
  return { ...account, user, projects, path: `/u/${user.shareSlug}` };
}
