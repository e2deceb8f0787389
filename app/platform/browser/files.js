const DATABASE_NAME = 'sorotta';
const STORE_NAME = 'files';

function openDatabase() {
  return new Promise((resolve, reject) => {
    const request = indexedDB.open(DATABASE_NAME);
    request.onupgradeneeded = () => request.result.createObjectStore(STORE_NAME);
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

function createDirectoryRange(directory) {
  return IDBKeyRange.bound(`${directory}/`, `${directory}/\uffff`);
}

/**
 * Stores files in IndexedDB, keyed by path.
 *
 * @returns {import('../types.js').FileAdapter}
 */
export function createFiles() {
  const databasePromise = openDatabase();
  const objectUrlsByPath = new Map();

  async function runRequest(mode, createRequest) {
    const transaction = (await databasePromise).transaction(STORE_NAME, mode);
    const request = createRequest(transaction.objectStore(STORE_NAME));
    return new Promise((resolve, reject) => {
      transaction.oncomplete = () => resolve(request.result);
      transaction.onabort = () => reject(transaction.error);
    });
  }

  function revokeObjectUrls(pathPrefix) {
    for (const [path, objectUrl] of objectUrlsByPath) {
      if (path.startsWith(pathPrefix)) {
        URL.revokeObjectURL(objectUrl);
        objectUrlsByPath.delete(path);
      }
    }
  }

  async function read(path) {
    const bytes = await runRequest('readonly', (store) => store.get(path));
    if (!bytes) {
      throw new Error(`no file at path "${path}"`);
    }
    return bytes;
  }

  return {
    read,
    getRequestBody: read,
    async write(path, bytes) {
      await runRequest('readwrite', (store) => store.put(bytes, path));
      revokeObjectUrls(path);
    },
    exists: async (path) => (await runRequest('readonly', (store) => store.count(path))) > 0,
    async getUri(path) {
      if (!objectUrlsByPath.has(path)) {
        objectUrlsByPath.set(path, URL.createObjectURL(new Blob([await read(path)])));
      }
      return objectUrlsByPath.get(path);
    },
    list: (directory) => runRequest('readonly', (store) => store.getAllKeys(createDirectoryRange(directory))),
    async remove(path) {
      await runRequest('readwrite', (store) => store.delete(path));
      await runRequest('readwrite', (store) => store.delete(createDirectoryRange(path)));
      revokeObjectUrls(path);
    },
    clearTemporaryFiles: async () => revokeObjectUrls(''),
  };
}
