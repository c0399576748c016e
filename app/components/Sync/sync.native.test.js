import { randomUUID } from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { createStash } from '../../data/stash/createStash.js';
import { storage } from '../../device/storage';
import { signOut } from '../../store/session';
import { stash } from '../../store/stash';
import { hasUnsent, syncNow } from '../../store/sync';
import { createAccount } from '../../testing/accounts';
import { renderApp } from '../../testing/renderApp';

const stashKeys = async () =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('stash/'));

test('a guest’s plans join an account, a replaced edit is restored, and signing out clears them', async () => {
  const project = { id: randomUUID(), character: 'Frieren', currency: 'USD' };
  const tasks = Array.from({ length: 30 }, () => ({
    id: randomUUID(),
    projectId: project.id,
    title: 'Wig',
  }));
  const earlierVisit = createStash({ storage });
  await earlierVisit.open();
  await earlierVisit.save([
    { kind: 'project', record: project },
    ...tasks.map((record) => ({ kind: 'task', record })),
  ]).written;

  const account = await createAccount();
  const user = await renderApp({ as: account });
  await screen.findByRole('button', { name: 'All synced' });
  const { changes } = await account.http.get('/sync');
  expect(changes.filter(({ kind }) => kind === 'task')).toHaveLength(30);
  expect(hasUnsent()).toBe(false);

  await act(async () => {
    const record = { ...tasks[0], title: 'From the tablet', updatedAt: new Date().toISOString() };
    await account.http.post('/sync', { edits: [{ kind: 'task', record }] });
    await syncNow();
  });
  await user.press(await screen.findByRole('button', { name: 'Up to date, 1 not saved' }));
  expect(await screen.findByText('Now: From the tablet')).toBeOnTheScreen();
  await user.press(screen.getByRole('button', { name: 'Restore: Wig' }));
  expect(stash.get('task', tasks[0].id).title).toBe('Wig');

  await act(syncNow);
  await act(signOut);
  expect(await stashKeys()).toEqual([]);
});
