import { Asset } from 'expo-asset';
import { osName } from 'expo-device';
import { createSharedAdapters } from '../sharedAdapters.js';
import { createFiles } from './files.js';
import { temporaryFiles } from './temporaryFiles.js';

const OBJECT_URL_LIFETIME_MILLISECONDS = 60_000;

function doNothing() {}

function createTemporaryUrl(bytes, mime) {
  const objectUrl = URL.createObjectURL(new Blob([bytes].flat(), { type: mime }));
  setTimeout(() => URL.revokeObjectURL(objectUrl), OBJECT_URL_LIFETIME_MILLISECONDS);
  return objectUrl;
}

async function downloadFile({ fileName, mime, bytes }) {
  const anchor = document.createElement('a');
  anchor.href = createTemporaryUrl(bytes, mime);
  anchor.download = fileName;
  anchor.click();
}

async function openUrl(url) {
  window.open(url, '_blank', 'noopener');
}

const secureStorage = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
};

const assets = {
  async readBytes(assetModule) {
    const { uri } = Asset.fromModule(assetModule);
    const response = await fetch(uri);
    if (!response.ok) {
      throw new Error(`asset "${uri}" returned status ${response.status}`);
    }
    return new Uint8Array(await response.arrayBuffer());
  },
};

const network = {
  getIsOnline: async () => navigator.onLine,
  subscribe(listener) {
    const controller = new AbortController();
    window.addEventListener('online', () => listener(true), { signal: controller.signal });
    window.addEventListener('offline', () => listener(false), { signal: controller.signal });
    return () => controller.abort();
  },
};

const photoLibrary = {
  async savePhoto({ fileName, bytes }) {
    await downloadFile({ fileName, mime: 'image/jpeg', bytes });
    return 'saved';
  },
};

// A browser cannot schedule a notification for a time when its page is closed.
const notifications = {
  getPermission: async () => 'denied',
  requestPermission: async () => 'denied',
  listScheduledIds: async () => [],
  setChannelName: doNothing,
  schedule: doNothing,
  cancel: doNothing,
  subscribeToTaps: () => doNothing,
};

/**
 * @returns {import('../types.js').Platform}
 */
export function createBrowserPlatform() {
  return {
    ...createSharedAdapters({ deviceName: `Web (${osName})` }),
    secureStorage,
    files: createFiles(),
    temporaryFiles,
    assets,
    sharing: { shareFile: downloadFile },
    printing: { printPdf: (bytes) => openUrl(createTemporaryUrl(bytes, 'application/pdf')) },
    photoLibrary,
    notifications,
    network,
    biometrics: { isAvailable: async () => false, authenticate: async () => false },
    screenCapture: { prevent: async () => {}, allow: async () => {} },
    links: { openUrl, openSettings: doNothing },
    haptics: { playSelection: doNothing, playSuccess: doNothing, playWarning: doNothing },
    ids: { createId: () => crypto.randomUUID() },
    crashReports: { setAccountId: doNothing, reportError: (error) => console.error(error) },
  };
}
