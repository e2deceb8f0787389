import { yieldToEventLoop } from '@sorotta/filing-set/timeSlices.js';
import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';

const TEMPORARY_DIRECTORY = 'temporary';
// expo-camera, expo-image-picker, expo-image-manipulator and expo-document-picker leave their results in these.
const LIBRARY_CACHE_DIRECTORIES = ['Camera', 'ImagePicker', 'ImageManipulator', 'DocumentPicker'];

function listEntries(directory) {
  return directory.exists ? directory.list() : [];
}

// A listing gives each entry its class, File or Directory, and only the right class can delete it.
function deleteEntries(directory, names) {
  listEntries(directory)
    .filter(({ name }) => names.includes(name))
    .forEach((entry) => entry.delete());
}

async function writeChunks(file, chunks) {
  const fileHandle = file.open(FileMode.WriteOnly);
  try {
    for (const [index, chunk] of chunks.entries()) {
      if (index > 0) await yieldToEventLoop();
      fileHandle.writeBytes(chunk);
    }
  } finally {
    fileHandle.close();
  }
}

/**
 * Writes `bytes` to the cache, where the system may reclaim them.
 *
 * @param {string} fileName
 * @param {Uint8Array | Uint8Array[]} bytes
 * @returns {Promise<File>}
 */
export async function writeTemporaryFile(fileName, bytes) {
  const file = new File(Paths.cache, TEMPORARY_DIRECTORY, fileName);
  file.create({ intermediates: true, overwrite: true });
  try {
    await writeChunks(file, [bytes].flat());
  } catch (error) {
    // On a full disk, the partial file would take the space that the outbox needs.
    file.delete();
    throw error;
  }
  return file;
}

/** @type {import('../types.js').FileAdapter} */
export const files = {
  async write(path, bytes) {
    const destination = new File(Paths.document, path);
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    const temporaryFile = await writeTemporaryFile(randomUUID(), bytes);
    await temporaryFile.move(destination, { overwrite: true });
  },
  read: async (path) => new File(Paths.document, path).bytes(),
  exists: async (path) => new File(Paths.document, path).exists,
  getUri: async (path) => new File(Paths.document, path).uri,
  // React Native streams a URI from disk. It would encode bytes as base64 in JavaScript, which takes seconds for a PDF.
  getRequestBody: async (path) => ({ uri: new File(Paths.document, path).uri }),
  async list(directoryPath) {
    return listEntries(new Directory(Paths.document, directoryPath)).map(({ name }) => `${directoryPath}/${name}`);
  },
  async remove(path) {
    const segments = path.split('/');
    deleteEntries(new Directory(Paths.document, ...segments.slice(0, -1)), segments.slice(-1));
  },
  clearTemporaryFiles: async () => deleteEntries(Paths.cache, [TEMPORARY_DIRECTORY, ...LIBRARY_CACHE_DIRECTORIES]),
};
