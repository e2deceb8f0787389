import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

const TEMPORARY_DIRECTORY = 'temporary';
// expo-camera, expo-image-picker, expo-image-manipulator and expo-document-picker leave their results in these.
const LIBRARY_CACHE_DIRECTORIES = ['Camera', 'ImagePicker', 'ImageManipulator', 'DocumentPicker'];

function deleteIfPresent(entry) {
  if (entry.exists) {
    entry.delete();
  }
}

/**
 * Writes `bytes` to the cache, where the system may reclaim them.
 *
 * @param {string} fileName
 * @param {Uint8Array} bytes
 * @returns {File}
 */
export function writeTemporaryFile(fileName, bytes) {
  const file = new File(Paths.cache, TEMPORARY_DIRECTORY, fileName);
  file.create({ intermediates: true, overwrite: true });
  file.write(bytes);
  return file;
}

/** @type {import('../types.js').FileAdapter} */
export const files = {
  async write(path, bytes) {
    const destination = new File(Paths.document, path);
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    await writeTemporaryFile(randomUUID(), bytes).move(destination, { overwrite: true });
  },
  read: async (path) => new File(Paths.document, path).bytes(),
  exists: async (path) => new File(Paths.document, path).exists,
  getUri: async (path) => new File(Paths.document, path).uri,
  async list(directoryPath) {
    const directory = new Directory(Paths.document, directoryPath);
    return directory.exists ? directory.list().map(({ name }) => `${directoryPath}/${name}`) : [];
  },
  async remove(path) {
    const uri = Paths.join(Paths.document, path);
    deleteIfPresent(Paths.info(uri).isDirectory ? new Directory(uri) : new File(uri));
  },
  async clearTemporaryFiles() {
    for (const name of [TEMPORARY_DIRECTORY, ...LIBRARY_CACHE_DIRECTORIES]) {
      deleteIfPresent(new Directory(Paths.cache, name));
    }
  },
};
