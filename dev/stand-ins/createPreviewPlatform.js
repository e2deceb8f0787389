import { createBrowserPlatform } from '../../app/platform/browser/createBrowserPlatform.js';

const PERMISSION_KEY = 'preview.notificationPermission';
const NOTIFICATIONS_KEY = 'preview.notifications';
const TAP_EVENT = 'preview.notificationTap';

function readNotifications() {
  return JSON.parse(localStorage.getItem(NOTIFICATIONS_KEY)) ?? {};
}

function writeNotification(id, notification) {
  localStorage.setItem(NOTIFICATIONS_KEY, JSON.stringify({ ...readNotifications(), [id]: notification }));
}

// Nothing fires. The schedule and the permission are in localStorage, where a test or a developer can read and set them.
const notifications = {
  getPermission: async () => localStorage.getItem(PERMISSION_KEY) ?? 'granted',
  async requestPermission() {
    localStorage.setItem(PERMISSION_KEY, 'granted');
    return 'granted';
  },
  setChannelName: async () => {},
  listScheduledIds: async () => Object.keys(readNotifications()),
  schedule: async (notification) => writeNotification(notification.id, notification),
  cancel: async (id) => writeNotification(id, undefined),
  subscribeToTaps(listener) {
    const reportTap = (event) => listener(event.detail);
    window.addEventListener(TAP_EVENT, reportTap);
    return () => window.removeEventListener(TAP_EVENT, reportTap);
  },
};

const biometrics = {
  isAvailable: async () => true,
  authenticate: async ({ promptMessage }) => window.confirm(promptMessage),
};

/**
 * Creates the browser's platform with stand-ins for what only a phone has.
 *
 * @returns {import('../../app/platform/types.js').Platform}
 */
export function createPreviewPlatform() {
  return { ...createBrowserPlatform(), notifications, biometrics };
}
