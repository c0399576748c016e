import { act, fireEvent, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { newId } from '../device/ids';
import { imageFiles } from '../device/imageFiles';
import { navigationRef } from '../navigation/navigationRef';
import { stash } from '../store/stash';
import { renderApp } from '../testing/renderApp';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

// A phone has no Buffer. Seeing Node's, this library would trust Expo's UTF-8-only TextDecoder.
jest.mock('@exodus/bytes/encoding.js', () => {
  const nodeBuffer = globalThis.Buffer;
  globalThis.Buffer = undefined;
  const library = jest.requireActual('@exodus/bytes/encoding.js');
  globalThis.Buffer = nodeBuffer;
  return library;
});

const button = (name) => screen.findByRole('button', { name });

/** The system's picker gives a copy in the cache. */
function willPick(name, bytes) {
  const copy = new File(Paths.cache, name);
  copy.create();
  copy.write(bytes);
  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [{ name, uri: copy.uri }] });
  return copy;
}

test('imports a list and a file, and restores a deleted project from a backup', async () => {
  const user = await renderApp({ as: 'guest' });
  act(() => navigationRef.navigate('Import'));
  const list = 'Moon Archer costs\nWig:\n- Base $30\n[x] Cap 2 x $1.50';
  fireEvent.changeText(await screen.findByLabelText('Your list'), list);
  await user.press(await button('Preview'));
  await user.press(await button('Add 2 tasks'));
  await screen.findByText('Added 2 tasks');
  const [project] = stash.list('project');
  expect(project.character).toBe('Moon Archer');

  act(() => navigationRef.navigate('Import', { projectId: project.id }));
  const copy = willPick('plan.csv', Buffer.from('Task\tCost\nCrêpe\t12', 'latin1'));
  await user.press(await button('Choose a file'));
  await user.press(await button('Add 1 task'));
  await screen.findByText('Added 1 task');
  expect(stash.list('task').map(({ title }) => title)).toContain('Crêpe');
  expect(copy.exists).toBe(false);

  const coverKey = newId();
  await imageFiles.write(coverKey, Uint8Array.of(1, 2, 3));
  await act(() => stash.save([{ kind: 'project', record: { ...project, coverKey } }]).written);
  act(() => navigationRef.navigate('Backup'));
  await user.press(await button('Save a backup'));
  await screen.findByText(/Your backup is ready/);
  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  expect(mimeType).toBe('application/zip');

  await act(() => stash.save([{ kind: 'project', record: project, deleted: true }]).written);
  willPick('backup.zip', await new File(uri).bytes());
  await user.press(await button('Choose a backup'));
  await user.press(await button('Restore'));
  await screen.findByText('Your backup is restored.');

  const costs = stash.list('task').map(({ title, cost }) => `${title} ${cost}`);
  expect(costs.sort()).toEqual(['Base 30.00', 'Cap 3.00', 'Crêpe 12.00']);
  const [restored] = stash.list('project');
  expect([...(await imageFiles.read(restored.coverKey))]).toEqual([1, 2, 3]);
});
