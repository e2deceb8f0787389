import { files, writeTemporaryFile } from './files.js';

jest.mock('expo-crypto', () => require('node:crypto'));

test('reads back a stored file', async () => {
  await files.write('files/file-1.pdf', Uint8Array.of(1, 2, 3));

  expect([...(await files.read('files/file-1.pdf'))]).toEqual([1, 2, 3]);
});

test('replaces a longer temporary file with the chunks in order', async () => {
  await writeTemporaryFile('set.zip', new Uint8Array(10));

  const file = await writeTemporaryFile('set.zip', [Uint8Array.of(0, 1, 2).subarray(1), Uint8Array.of(3)]);

  expect([...(await file.bytes())]).toEqual([1, 2, 3]);
});
