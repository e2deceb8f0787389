import { createAccountService } from './account/createAccountService.js';
import { createCaseActions } from './actions/createCaseActions.js';
import { createDocumentActions } from './actions/createDocumentActions.js';
import { createIssueActions } from './actions/createIssueActions.js';
import { createMemberActions } from './actions/createMemberActions.js';
import { createApiClient } from './api/createApiClient.js';
import { createAppLock } from './auth/createAppLock.js';
import { createAuthService } from './auth/createAuthService.js';
import { createUnavailableBilling } from './billing/createUnavailableBilling.js';
import { createChatService } from './chat/createChatService.js';
import { createChatStorage } from './chat/createChatStorage.js';
import { createAccountLifecycle } from './createAccountLifecycle.js';
import { canReachServer, createEnvironment, SYSTEM_CLOCK } from './createEnvironment.js';
import { createQueryClient } from './createQueryClient.js';
import { createScannedCards } from './documents/createScannedCards.js';
import { watchCasesForBlanks } from './export/officialBlanks.js';
import { createPreferences } from './preferences/createPreferences.js';
import { createReminderService } from './reminders/createReminderService.js';
import { createAccountStore } from './storage/createAccountStore.js';
import { createCaseViews } from './storage/createCaseViews.js';
import { createDocumentFiles } from './storage/createDocumentFiles.js';
import { createSyncService } from './sync/createSyncService.js';

/**
 * @typedef {import('./actions/createMemberActions.js').MemberActions
 *   & import('./actions/createCaseActions.js').CaseActions
 *   & import('./actions/createDocumentActions.js').DocumentActions
 *   & import('./actions/createIssueActions.js').IssueActions} Actions
 */

/**
 * @typedef {object} Services
 * @property {import('../platform/types.js').Platform} platform
 * @property {string} apiUrl
 * @property {{ now(): Date }} clock
 * @property {import('axios').AxiosInstance} api
 * @property {import('@tanstack/react-query').QueryClient} queryClient
 * @property {import('./createEnvironment.js').Environment} environment
 * @property {ReturnType<typeof createPreferences>} preferences
 * @property {import('./storage/createAccountStore.js').AccountStore} accountStore
 * @property {import('./storage/createDocumentFiles.js').DocumentFiles} documentFiles
 * @property {import('./storage/createCaseViews.js').CaseViews} caseViews
 * @property {Actions} actions
 * @property {import('./documents/createScannedCards.js').ScannedCards} scannedCards
 * @property {import('./sync/createSyncService.js').SyncService} sync
 * @property {import('./account/createAccountService.js').AccountService} account
 * @property {import('./auth/createAuthService.js').AuthService} auth
 * @property {import('./billing/createUnavailableBilling.js').Billing} billing
 * @property {import('./reminders/createReminderService.js').ReminderService} reminders
 * @property {import('./auth/createAppLock.js').AppLock} appLock
 * @property {import('./chat/createChatService.js').ChatService} chat
 * @property {() => Promise<void>} start Restores the preferences and the session.
 * @property {() => void} stop Removes every timer and platform listener.
 */

function linkChatToAccount({ chat, sync, account, accountStore }) {
  chat.addListener('connect', () => sync.synchronize());
  chat.addListener('case:progress', () => sync.synchronize());
  chat.addListener('sync:changed', ({ revision }) => revision > accountStore.getState().cursor && sync.synchronize());
  chat.addListener('message:new', ({ message }) => message.details.isAnswered && account.refresh());
  // The tier decides which threads are locked.
  accountStore.subscribe((state, previousState) => {
    if (state.account?.tier !== previousState.account?.tier && chat.store.getState().connectionStatus === 'connected') {
      chat.refreshThreads();
    }
  });
}

/**
 * Assembles the services that an entry point hands to `App`.
 *
 * @param {object} options
 * @param {import('../platform/types.js').Platform} options.platform
 * @param {string} options.apiUrl
 * @param {(dependencies: Pick<Services, 'api' | 'account'>) => Services['billing']} [options.createBilling]
 * @param {Services['clock']} [options.clock]
 * @param {typeof import('socket.io-client').io} [options.createSocket]
 * @returns {Services}
 */
export function createServices({
  platform,
  apiUrl,
  createBilling = createUnavailableBilling,
  clock = SYSTEM_CLOCK,
  createSocket,
}) {
  const { reportError } = platform.crashReports;
  const environment = createEnvironment({ platform, clock });
  const preferences = createPreferences(platform);
  const getLanguage = () => preferences.store.getState().language;
  const queryClient = createQueryClient();
  const connectionOptions = {
    apiUrl,
    getToken: () => auth.getToken(),
    onUnauthorized: (error) => auth.handleUnauthorized(error).catch(reportError),
  };
  const api = createApiClient(connectionOptions);

  const accountStore = createAccountStore(platform);
  const documentFiles = createDocumentFiles({ platform, api, accountStore });
  const caseViews = createCaseViews({ accountStore, preferences, environment });
  watchCasesForBlanks({ platform, api, environment, accountStore, caseViews });
  const actions = {
    ...createMemberActions({ platform, accountStore }),
    ...createCaseActions({ platform, clock, accountStore, caseViews }),
    ...createDocumentActions({ platform, accountStore, documentFiles }),
    ...createIssueActions({ platform, accountStore }),
  };
  const scannedCards = createScannedCards({ platform, accountStore, caseViews, actions });
  const sync = createSyncService({ platform, api, accountStore, environment, documentFiles });
  const account = createAccountService({ api, accountStore, getLanguage });
  const billing = createBilling({ api, account });
  const reminders = createReminderService({ platform, clock, accountStore, preferences, environment });
  const appLock = createAppLock({ platform, clock, environment });
  const chat = createChatService({ platform, clock, api, environment, createSocket, ...connectionOptions });
  const chatStorage = createChatStorage(platform, chat.store);
  linkChatToAccount({ chat, sync, account, accountStore });

  const lifecycle = createAccountLifecycle({
    platform,
    queryClient,
    accountStore,
    documentFiles,
    sync,
    account,
    reminders,
    appLock,
    chat,
    chatStorage,
  });
  const auth = createAuthService({
    api,
    platform,
    clock,
    getLanguage,
    onSessionStart: lifecycle.openAccount,
    onSessionEnd: lifecycle.closeAccount,
  });

  function refreshFromServer() {
    if (auth.store.getState().status === 'signedIn' && canReachServer(environment.store.getState())) {
      Promise.all([lifecycle.refreshAccount(), auth.renewTokenIfDue(), queryClient.invalidateQueries()]).catch(
        reportError,
      );
    }
  }

  environment.store.subscribe((state, previousState) => {
    if (!canReachServer(previousState)) {
      refreshFromServer();
    }
  });
  preferences.store.subscribe(({ language }, previousState) => {
    if (language !== previousState.language && auth.store.getState().status === 'signedIn') {
      account.markLanguageChanged();
      refreshFromServer();
    }
  });

  async function start() {
    await Promise.all([preferences.load(), environment.start()]).catch(reportError);
    platform.files.clearTemporaryFiles().catch(reportError);
    await auth.restoreSession().catch(reportError);
    refreshFromServer();
  }

  function stop() {
    sync.stop();
    chatStorage.close();
    chat.stop();
    environment.stop();
    queryClient.clear();
  }

  return {
    platform,
    apiUrl,
    clock,
    api,
    queryClient,
    environment,
    preferences,
    accountStore,
    documentFiles,
    caseViews,
    actions,
    scannedCards,
    sync,
    account,
    auth,
    billing,
    reminders,
    appLock,
    chat,
    start,
    stop,
  };
}
