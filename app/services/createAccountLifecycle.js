import { getScannedCardDirectory } from './documents/createScannedCards.js';
import { getAccountDirectory } from './storage/accountPaths.js';

/**
 * Creates the steps that open, refresh and close the signed-in account's data.
 *
 * @param {Pick<import('./createServices.js').Services,
 *   'platform' | 'queryClient' | 'accountStore' | 'documentFiles' | 'sync' | 'account' | 'reminders' | 'appLock'
 *   | 'chat'
 * > & { chatStorage: ReturnType<typeof import('./chat/createChatStorage.js').createChatStorage> }} dependencies
 * @returns {{
 *   openAccount(accountId: string, options: { isSignIn: boolean }): Promise<void>,
 *   refreshAccount(): Promise<unknown>,
 *   closeAccount(signOutReason: import('./auth/createAuthService.js').Session['signOutReason']): Promise<void>,
 * }}
 */
export function createAccountLifecycle(dependencies) {
  const { platform, queryClient, accountStore, documentFiles, sync, account, reminders, appLock, chat, chatStorage } =
    dependencies;
  const refreshAccount = () => Promise.all([sync.synchronize(), account.refresh()]);

  async function openAccount(accountId, { isSignIn }) {
    await Promise.all([accountStore.open(accountId), chatStorage.open(accountId), appLock.load({ isSignIn })]);
    platform.crashReports.setAccountId(accountId);
    sync.start();
    chat.start();
    if (isSignIn) {
      account.markLanguageChanged();
      await refreshAccount();
    }
  }

  // An expired session keeps everything, a revoked one keeps only unsent work, and any other end keeps nothing.
  async function closeAccount(signOutReason) {
    const { accountId } = accountStore.getState();
    const shouldErase = signOutReason === null || signOutReason === 'deleted';
    // The storage closes first, so that it does not save the state that `chat.stop` empties.
    const chatErasure = chatStorage.close({
      shouldEraseCache: signOutReason !== 'expired',
      shouldEraseUnsent: shouldErase,
    });
    chat.stop();
    sync.stop();
    queryClient.clear();
    platform.crashReports.setAccountId(null);
    if (signOutReason === 'revoked') {
      accountStore.removeSyncedData();
      await documentFiles.removeUnreferencedFiles();
      await platform.files.remove(getScannedCardDirectory(accountId));
    }
    await Promise.all([accountStore.close({ shouldErase }), chatErasure]);
    if (signOutReason !== 'expired') {
      await reminders.cancelAll();
    }
    if (shouldErase) {
      await appLock.reset();
      await platform.files.remove(getAccountDirectory(accountId));
    }
    await platform.files.clearTemporaryFiles();
  }

  return { openAccount, refreshAccount, closeAccount };
}
