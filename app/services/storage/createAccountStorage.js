import { getAccountDirectory } from './accountPaths.js';

const CURSOR_KEY = 'cursor';

/**
 * @typedef {Pick<import('./createAccountStore.js').AccountState,
 *   'deviceId' | 'cursor' | 'account' | 'confirmed' | 'outbox' | 'issues'>} PersistedState
 */

// One key per record: a keystroke writes one small value, and no value nears Android's 2 MB read limit.
function serializeState({ deviceId, account, confirmed, outbox, issues }) {
  return new Map([
    ['deviceId', deviceId],
    ['account', account],
    ...outbox.map((entry) => [`outbox/${entry.mutation.mutationId}`, entry]),
    ...issues.map((issue) => [`issues/${issue.id}`, issue]),
    ...Object.values(confirmed.members).map((member) => [`members/${member.id}`, member]),
    ...Object.values(confirmed.cases).map((caseRecord) => [`cases/${caseRecord.id}`, caseRecord]),
  ]);
}

function deserializeState(items) {
  const listValues = (group) => [...items].filter(([key]) => key.startsWith(`${group}/`)).map(([, value]) => value);
  const indexById = (records) => Object.fromEntries(records.map((record) => [record.id, record]));
  return {
    deviceId: items.get('deviceId') ?? null,
    account: items.get('account') ?? null,
    confirmed: { members: indexById(listValues('members')), cases: indexById(listValues('cases')) },
    outbox: listValues('outbox').sort((left, right) => left.sequence - right.sequence),
    issues: listValues('issues'),
  };
}

/**
 * Reads and writes one account's state in AsyncStorage. `save` writes only the values whose reference changed.
 * Calls must not overlap.
 *
 * @param {import('../../platform/types.js').Platform['keyValueStorage']} keyValueStorage
 * @param {string} accountId
 * @returns {{ load(): Promise<PersistedState>, save(state: PersistedState): Promise<void>, clear(): Promise<void> }}
 */
export function createAccountStorage(keyValueStorage, accountId) {
  const prefix = `${getAccountDirectory(accountId)}/`;
  let savedItems = new Map();
  let savedCursor = 0;

  async function listKeys() {
    return (await keyValueStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
  }

  async function saveCursor(cursor) {
    if (cursor !== savedCursor) {
      await keyValueStorage.setItem(prefix + CURSOR_KEY, JSON.stringify(cursor));
      savedCursor = cursor;
    }
  }

  async function load() {
    const keys = await listKeys();
    const pairs = keys.length > 0 ? await keyValueStorage.multiGet(keys) : [];
    savedItems = new Map(pairs.map(([key, json]) => [key.slice(prefix.length), JSON.parse(json)]));
    savedCursor = savedItems.get(CURSOR_KEY) ?? 0;
    savedItems.delete(CURSOR_KEY);
    return { ...deserializeState(savedItems), cursor: savedCursor };
  }

  // The app may be killed between any two writes. In this order, the stored cursor never passes the stored records,
  // and an outbox entry is removed only after its result is stored, so the worst outcome is a replay or a repeated pull.
  async function save(state) {
    const items = serializeState(state);
    const changedItems = [...items].filter(([key, value]) => savedItems.get(key) !== value);
    const removedKeys = [...savedItems.keys()].filter((key) => !items.has(key));

    await saveCursor(Math.min(savedCursor, state.cursor));
    if (changedItems.length > 0) {
      // A failed multiSet may have written some of its keys, which a later save must still be able to remove.
      changedItems.forEach(([key]) => savedItems.set(key, undefined));
      await keyValueStorage.multiSet(changedItems.map(([key, value]) => [prefix + key, JSON.stringify(value)]));
    }
    if (removedKeys.length > 0) {
      await keyValueStorage.multiRemove(removedKeys.map((key) => prefix + key));
    }
    savedItems = items;
    await saveCursor(state.cursor);
  }

  async function clear() {
    await keyValueStorage.removeItem(prefix + CURSOR_KEY);
    const keys = await listKeys();
    if (keys.length > 0) {
      await keyValueStorage.multiRemove(keys);
    }
  }

  return { load, save, clear };
}
