import { randomUUID } from 'node:crypto';

function createEmitter() {
  const listeners = new Set();
  return {
    emit: (value) => listeners.forEach((listener) => listener(value)),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

// Like AsyncStorage on iOS, a multi-key write is not atomic.
function createKeyValueStorage(items, beforeWrite) {
  function setItem(key, value) {
    beforeWrite({ key, isRemoval: false });
    items.set(key, value);
  }
  function removeItem(key) {
    beforeWrite({ key, isRemoval: true });
    items.delete(key);
  }
  return {
    getItem: async (key) => items.get(key) ?? null,
    getAllKeys: async () => [...items.keys()],
    multiGet: async (keys) => keys.map((key) => [key, items.get(key) ?? null]),
    setItem: async (key, value) => setItem(key, value),
    removeItem: async (key) => removeItem(key),
    multiSet: async (pairs) => pairs.forEach(([key, value]) => setItem(key, value)),
    multiRemove: async (keys) => keys.forEach(removeItem),
  };
}

function createFiles(bytesByPath, beforeWrite) {
  const listPaths = (directory) => [...bytesByPath.keys()].filter((path) => path.startsWith(`${directory}/`));
  async function readFile(path) {
    if (!bytesByPath.has(path)) {
      throw new Error(`no file at path "${path}"`);
    }
    return bytesByPath.get(path);
  }
  return {
    async write(path, bytes) {
      beforeWrite({ key: path, isRemoval: false });
      bytesByPath.set(path, new Uint8Array(bytes));
    },
    read: readFile,
    getRequestBody: readFile,
    exists: async (path) => bytesByPath.has(path),
    getUri: async (path) => `memory://${path}`,
    list: async (directory) => listPaths(directory),
    async remove(path) {
      beforeWrite({ key: path, isRemoval: true });
      [path, ...listPaths(path)].forEach((storedPath) => bytesByPath.delete(storedPath));
    },
    clearTemporaryFiles: async () => {},
  };
}

function createNotifications(scheduled) {
  const notifications = {
    scheduled,
    permission: 'granted',
    requestResult: 'granted',
    subscribeToTaps: createEmitter().subscribe,
    getPermission: async () => notifications.permission,
    async requestPermission() {
      notifications.permission = notifications.requestResult;
      return notifications.permission;
    },
    setChannelName: async () => {},
    listScheduledIds: async () => [...scheduled.keys()],
    schedule: async (notification) => scheduled.set(notification.id, notification),
    cancel: async (id) => scheduled.delete(id),
  };
  return notifications;
}

/** Creates the state that outlives an app process. Pass it to a second platform to simulate a restart. */
export function createMemoryDisk() {
  return { secureItems: new Map(), items: new Map(), files: new Map(), notifications: new Map() };
}

/**
 * Creates a platform that keeps everything in memory. `calls` records what left the app, `network.setIsOnline` and
 * `appState.setState` emit events, and `beforeWrite` may throw to simulate a full disk or a killed process.
 */
export function createMemoryPlatform({
  disk = createMemoryDisk(),
  isOnline = true,
  language = 'en',
  beforeWrite = () => {},
} = {}) {
  const networkEvents = createEmitter();
  const appStateEvents = createEmitter();
  const calls = {
    sharedFiles: [],
    printedPdfs: [],
    savedPhotos: [],
    openedUrls: [],
    reportedErrors: [],
  };
  const recordCall = (name, result) => async (value) => {
    calls[name].push(value);
    return result;
  };
  let isCurrentlyOnline = isOnline;

  return {
    disk,
    calls,
    secureStorage: createKeyValueStorage(disk.secureItems, () => {}),
    keyValueStorage: createKeyValueStorage(disk.items, beforeWrite),
    files: createFiles(disk.files, beforeWrite),
    assets: { readBytes: async () => new Uint8Array() },
    sharing: { shareFile: recordCall('sharedFiles') },
    printing: { printPdf: recordCall('printedPdfs') },
    photoLibrary: { savePhoto: recordCall('savedPhotos', 'saved') },
    notifications: createNotifications(disk.notifications),
    network: {
      getIsOnline: async () => isCurrentlyOnline,
      subscribe: networkEvents.subscribe,
      setIsOnline(value) {
        isCurrentlyOnline = value;
        networkEvents.emit(value);
      },
    },
    appState: { subscribe: appStateEvents.subscribe, setState: appStateEvents.emit },
    links: { openUrl: recordCall('openedUrls'), openSettings: async () => {} },
    haptics: { playSelection() {}, playSuccess() {}, playWarning() {} },
    ids: { createId: () => randomUUID() },
    biometrics: { isAvailable: async () => true, authenticate: async () => true },
    screenCapture: { prevent: async () => {}, allow: async () => {} },
    crashReports: { setAccountId() {}, reportError: recordCall('reportedErrors') },
    device: { name: 'Test phone', languageCodes: [language], appVersion: '1.0.0' },
  };
}
