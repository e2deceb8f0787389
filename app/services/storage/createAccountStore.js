import { PROCEDURE_CODES } from '@sorotta/domain/procedures/index.js';
import { applyChanges } from '@sorotta/domain/sync/applyChanges.js';
import { sortCases, sortMembers } from '@sorotta/domain/sync/recordOrder.js';
import { EMPTY_RECORDS } from '@sorotta/domain/sync/records.js';
import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';
import { createTaskQueue } from '../createTaskQueue.js';
import { applyOutboxEntry } from './applyOutboxEntry.js';
import { createAccountStorage } from './createAccountStorage.js';
import { appendOutboxEntry, listUnsentEntries } from './outbox.js';
import { supersedeIssue, updateIssues } from './syncIssues.js';

/**
 * @typedef {import('@sorotta/domain/sync/records.js').Records} Records
 * @typedef {import('./outbox.js').OutboxEntry} OutboxEntry
 */

/**
 * @typedef {object} AccountState
 * @property {string | null} accountId
 * @property {string | null} deviceId Identifies this copy of the account's data to the server.
 * @property {import('../account/createAccountService.js').Account | null} account
 * @property {number} cursor The revision of `confirmed`.
 * @property {Records} confirmed What the server holds.
 * @property {OutboxEntry[]} outbox
 * @property {import('./syncIssues.js').SyncIssue[]} issues
 * @property {Records} records `confirmed` with `outbox` applied: what the screens show.
 * @property {import('@sorotta/domain/cases/types.js').Member[]} members `records.members`, sorted.
 * @property {import('@sorotta/domain/sync/types.js').SyncedCase[]} cases `records.cases`, sorted.
 * @property {boolean} hasStorageError The last write to the device's storage failed.
 */

/**
 * @typedef {object} AccountStoreMethods
 * @property {(accountId: string) => Promise<void>} open Loads the account's state from the device.
 * @property {(options: { shouldErase: boolean }) => Promise<void>} close
 * @property {() => Promise<void>} flush Saves the current state, and sets `hasStorageError`.
 * @property {(entries: Partial<OutboxEntry>[]) => void} enqueue Assigns `sequence`, `mutationId` and `baseRevision`.
 * @property {(response: { results: import('./syncIssues.js').MutationResult[], revision?: number, isReset?: boolean,
 *   changes?: import('@sorotta/domain/sync/applyChanges.js').Changes }) => void} applyResponse
 * @property {(entries: OutboxEntry[]) => void} markSent Later writes no longer replace these entries.
 * @property {(issueId: string) => void} removeIssue
 * @property {(account: AccountState['account']) => void} setAccount
 * @property {() => void} removeSyncedData Keeps only the work that the server does not have.
 *
 * @typedef {import('zustand').StoreApi<AccountState> & AccountStoreMethods} AccountStore
 */

const CLOSED_STATE = {
  accountId: null,
  deviceId: null,
  account: null,
  cursor: 0,
  confirmed: EMPTY_RECORDS,
  outbox: [],
  issues: [],
  records: EMPTY_RECORDS,
  members: [],
  cases: [],
  hasStorageError: false,
};

// A newer version of the app on another device may have started a procedure that this version lacks.
function listKnownCases(records) {
  return sortCases(Object.values(records.cases).filter(({ procedureCode }) => PROCEDURE_CODES.includes(procedureCode)));
}

function deriveView(state, records) {
  return {
    records,
    members: records.members === state.records.members ? state.members : sortMembers(Object.values(records.members)),
    cases: records.cases === state.records.cases ? state.cases : listKnownCases(records),
  };
}

// Equal records keep their reference, so the acknowledgement of a write re-renders nothing.
function rebuildView(state, { confirmed, outbox }) {
  return deriveView(state, replaceEqualDeep(state.records, outbox.reduce(applyOutboxEntry, confirmed)));
}

/**
 * Creates the local-first store of the signed-in account. Every change is saved to the device at once.
 *
 * @param {import('../../platform/types.js').Platform} platform
 * @returns {AccountStore}
 */
export function createAccountStore({ keyValueStorage, ids }) {
  const store = createStore(() => CLOSED_STATE);
  const enqueueStorageTask = createTaskQueue();
  let storage = null;
  let lastSequence = 0;
  let lastSentSequence = 0;

  async function saveState() {
    if (!storage) {
      return;
    }
    const [{ status }] = await Promise.allSettled([storage.save(store.getState())]);
    const hasStorageError = status === 'rejected';
    if (hasStorageError !== store.getState().hasStorageError) {
      store.setState({ hasStorageError });
    }
  }

  const flush = () => enqueueStorageTask(saveState);

  function commitState(changes) {
    store.setState(changes);
    flush();
  }

  function createEntry({ mutation, ...localProperties }) {
    lastSequence += 1;
    const revisionProperties = mutation.type === 'setValue' && { baseRevision: store.getState().cursor };
    return {
      ...localProperties,
      sequence: lastSequence,
      mutation: { ...mutation, ...revisionProperties, mutationId: ids.createId() },
    };
  }

  return {
    ...store,
    flush,
    open: (accountId) =>
      enqueueStorageTask(async () => {
        const accountStorage = createAccountStorage(keyValueStorage, accountId);
        const savedState = await accountStorage.load();
        storage = accountStorage;
        lastSequence = Math.max(0, ...listUnsentEntries(savedState).map(({ sequence }) => sequence));
        // Any stored entry may have reached the server before the app exited.
        lastSentSequence = lastSequence;
        const deviceId = savedState.deviceId ?? ids.createId();
        store.setState({ ...savedState, ...rebuildView(CLOSED_STATE, savedState), accountId, deviceId });
      }),
    close: ({ shouldErase }) =>
      enqueueStorageTask(async () => {
        try {
          await (shouldErase ? storage?.clear() : saveState());
        } finally {
          storage = null;
          store.setState(CLOSED_STATE);
        }
      }),
    enqueue(partialEntries) {
      const state = store.getState();
      const entries = partialEntries.map(createEntry);
      commitState({
        outbox: entries.reduce((outbox, entry) => appendOutboxEntry(outbox, entry, lastSentSequence), state.outbox),
        issues: entries.reduce(supersedeIssue, state.issues),
        ...deriveView(state, entries.reduce(applyOutboxEntry, state.records)),
      });
    },
    markSent(entries) {
      lastSentSequence = Math.max(lastSentSequence, ...entries.map(({ sequence }) => sequence));
    },
    applyResponse({ results, changes, revision, isReset }) {
      const state = store.getState();
      const cursor = revision ?? state.cursor;
      if (results.length === 0 && cursor === state.cursor) {
        return;
      }
      const confirmed = changes ? applyChanges(isReset ? EMPTY_RECORDS : state.confirmed, changes) : state.confirmed;
      const answeredIds = new Set(results.map(({ mutationId }) => mutationId));
      const outbox = state.outbox.filter(({ mutation }) => !answeredIds.has(mutation.mutationId));
      const issues = updateIssues(state, { results, confirmed });
      commitState({ cursor, confirmed, outbox, issues, ...rebuildView(state, { confirmed, outbox }) });
    },
    removeIssue(issueId) {
      commitState({ issues: store.getState().issues.filter(({ id }) => id !== issueId) });
    },
    setAccount(account) {
      const state = store.getState();
      // A response may arrive after its account has signed out.
      if (account.id === state.accountId) {
        commitState({ account: replaceEqualDeep(state.account, account) });
      }
    },
    removeSyncedData() {
      const state = store.getState();
      const confirmed = EMPTY_RECORDS;
      commitState({ account: null, cursor: 0, confirmed, ...rebuildView(state, { confirmed, outbox: state.outbox }) });
    },
  };
}
