import { createStore } from 'zustand/vanilla';
import { createTaskQueue } from '../createTaskQueue.js';
import { buildNotification, CHANNEL_NAME } from './buildNotification.js';
import { listCards } from './listCards.js';
import { planReminders } from './planReminders.js';

const FIRE_TIMES_KEY = 'reminderFireTimes';

/**
 * @typedef {object} ReminderService
 * @property {import('zustand').StoreApi<{ permission: import('../../platform/types.js').PermissionStatus | null }>} store
 * @property {() => Promise<void>} refresh Reads the permission again, then brings the notifications up to date.
 * @property {() => Promise<void>} requestPermission
 * @property {() => Promise<void>} cancelAll
 */

/**
 * Keeps the device's scheduled notifications equal to the reminders of the open account's members.
 *
 * @param {Pick<import('../createServices.js').Services,
 *   'platform' | 'clock' | 'accountStore' | 'preferences' | 'environment'>} dependencies
 * @returns {ReminderService}
 */
export function createReminderService({ platform, clock, accountStore, preferences, environment }) {
  const { notifications, keyValueStorage, crashReports } = platform;
  const store = createStore(() => ({ permission: null }));
  const enqueueTask = createTaskQueue();
  const runTask = (task) => enqueueTask(task).catch(crashReports.reportError);
  let fireTimes = null;
  let scheduledContentById = null;

  async function cancelNotifications(excludedIds) {
    const scheduledIds = await notifications.listScheduledIds();
    await Promise.all(scheduledIds.filter((id) => !excludedIds.includes(id)).map((id) => notifications.cancel(id)));
  }

  async function updateNotifications() {
    fireTimes ??= JSON.parse(await keyValueStorage.getItem(FIRE_TIMES_KEY)) ?? {};
    const { accountId, members } = accountStore.getState();
    const { language, areRemindersEnabled } = preferences.store.getState();
    const { permission } = store.getState();
    // An expired session closes the account, and its reminders must still fire.
    if (!accountId || !permission) {
      return;
    }
    const cards =
      areRemindersEnabled && permission === 'granted' ? listCards(members, environment.store.getState().today) : [];
    const reminders = planReminders({ cards, now: clock.now(), fireTimes });
    const contentById = new Map(
      reminders.map((reminder) => [reminder.id, JSON.stringify(buildNotification(reminder, language))]),
    );
    const changedReminders = reminders.filter(({ id }) => contentById.get(id) !== scheduledContentById?.get(id));
    if (changedReminders.length === 0 && contentById.size === scheduledContentById?.size) {
      return;
    }

    scheduledContentById = null;
    await cancelNotifications([...contentById.keys()]);
    await notifications.setChannelName(CHANNEL_NAME[language]);
    for (const reminder of changedReminders) {
      await notifications.schedule(buildNotification(reminder, language));
      fireTimes[reminder.id] = { date: reminder.date, fireAt: reminder.fireAt.toISOString() };
    }
    scheduledContentById = contentById;
    if (changedReminders.length > 0) {
      await keyValueStorage.setItem(FIRE_TIMES_KEY, JSON.stringify(fireTimes));
    }
  }

  const refresh = () =>
    runTask(async () => {
      store.setState({ permission: await notifications.getPermission() });
      await updateNotifications();
    });

  async function requestPermission() {
    // Android 13 shows its prompt only once a channel exists.
    await notifications.setChannelName(CHANNEL_NAME[preferences.store.getState().language]);
    await notifications.requestPermission();
    await refresh();
  }

  const cancelAll = () =>
    runTask(async () => {
      fireTimes = null;
      scheduledContentById = null;
      await cancelNotifications([]);
      await keyValueStorage.removeItem(FIRE_TIMES_KEY);
    });

  accountStore.subscribe(({ accountId, members }, previousState) => {
    if (accountId !== previousState.accountId) {
      refresh();
    } else if (members !== previousState.members) {
      runTask(updateNotifications);
    }
  });
  preferences.store.subscribe(() => runTask(updateNotifications));
  environment.store.subscribe(({ appState }, previousState) => {
    if (appState === 'active' && previousState.appState !== 'active') {
      refresh();
    }
  });

  return { store, refresh, requestPermission, cancelAll };
}
