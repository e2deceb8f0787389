import { getTokyoDate } from '@sorotta/domain/dates/calendarDates.js';
import { createStore } from 'zustand/vanilla';

/**
 * @typedef {object} Environment
 * @property {import('zustand').StoreApi<{ isOnline: boolean, appState: 'active' | 'inactive' | 'background',
 *   today: string }>} store `today` is the ISO date in Asia/Tokyo.
 * @property {() => Promise<void>} start
 * @property {() => void} stop
 * @property {() => void} refreshToday
 */

export const SYSTEM_CLOCK = { now: () => new Date() };

/**
 * @param {{ isOnline: boolean, appState: string }} environmentState
 * @returns {boolean}
 */
export function canReachServer({ isOnline, appState }) {
  return isOnline && appState !== 'background';
}

/**
 * Tracks what changes outside the app: the network, the foreground state and the date.
 *
 * @param {Pick<import('./createServices.js').Services, 'platform' | 'clock'>} dependencies
 * @returns {Environment}
 */
export function createEnvironment({ platform: { network, appState }, clock }) {
  const store = createStore(() => ({ isOnline: true, appState: 'active', today: getTokyoDate(clock.now()) }));
  let unsubscribeFunctions = [];

  const refreshToday = () => store.setState({ today: getTokyoDate(clock.now()) });
  const refreshIsOnline = async () => store.setState({ isOnline: await network.getIsOnline() });

  function handleAppState(state) {
    store.setState({ appState: state });
    // A suspended app runs no timers and receives no network events.
    if (state === 'active') {
      refreshToday();
      refreshIsOnline();
    }
  }

  return {
    store,
    refreshToday,
    async start() {
      unsubscribeFunctions = [
        network.subscribe((isOnline) => store.setState({ isOnline })),
        appState.subscribe(handleAppState),
      ];
      await refreshIsOnline();
    },
    stop: () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe()),
  };
}
