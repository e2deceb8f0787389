import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { writeTemporaryFile } from './files.js';

/** @type {import('../types.js').TemporaryFileAdapter} */
export const temporaryFiles = {
  getByteCount: async (uri) => new File(uri).size,
  read: async (uri) => new File(uri).bytes(),
  writeJpeg: async (bytes) => (await writeTemporaryFile(`${randomUUID()}.jpg`, bytes)).uri,
  writeBmp: async (bytes) => (await writeTemporaryFile(`${randomUUID()}.bmp`, bytes)).uri,

  async remove(uri) {
    // A URI outside the cache would be the user's own file.
    if (!uri.startsWith(Paths.cache.uri)) return;
    const file = new File(uri);
    if (file.exists) file.delete();
  },
};
