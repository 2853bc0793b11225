import { Paths } from 'expo-file-system';
import { openImageStore } from '.';

test('an account’s images stay in its own folder, whatever their keys', async () => {
  const [mine, theirs] = [openImageStore('1'), openImageStore('2')];
  await theirs.write('key', Uint8Array.of(2));
  await mine.write('../2/key', Uint8Array.of(1));
  expect((await mine.uri('../2/key')).replace(Paths.document.uri, '')).toMatch(
    /^\/?images\/1\/\w+$/,
  );

  await mine.removeAll();
  expect(await mine.read('../2/key')).toBeNull();
  expect([...(await theirs.read('key'))]).toEqual([2]);
});
