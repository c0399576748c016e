import AsyncStorage from '@react-native-async-storage/async-storage';
import { storage } from './storage';

test('a large shelf is read whole, a few hundred keys at a time', async () => {
  const rows = Array.from({ length: 1001 }, (_, n) => [`task/${n}`, `Task ${n}`]);
  await storage.write(
    'guest',
    rows.map(([key, text]) => ({ key, text }))
  );
  await storage.write('other', [{ key: 'task/0', text: 'Not ours' }]);

  expect(await storage.read('guest')).toEqual(rows);
  const sizes = AsyncStorage.multiGet.mock.calls.map(([keys]) => keys.length);
  expect(Math.max(...sizes)).toBeLessThan(500);
});
