import { ignoreApiError } from '../api/ApiError.js';

/**
 * @typedef {import('../api/schema.js').components['schemas']['Account']} Account
 * @typedef {{ channel: 'email' | 'phone', recipient: string }} Identity
 */

/**
 * @typedef {object} AccountService
 * @property {() => Promise<Account>} fetchAccount
 * @property {() => Promise<Account | undefined>} refresh Like `fetchAccount`, but a failure keeps the stored account.
 * @property {() => void} markLanguageChanged The next fetch stores this device's language, which e-mails then use.
 * @property {(identity: Identity) => Promise<{ recipient: string }>} requestIdentityCode
 * @property {(attempt: Identity & { code: string }) => Promise<Account>} linkIdentity
 * @property {(identityId: string) => Promise<Account>} unlinkIdentity
 * @property {() => Promise<object[]>} listSessions
 * @property {(sessionId: string) => Promise<unknown>} revokeSession
 */

/**
 * @param {Pick<import('../createServices.js').Services, 'api' | 'accountStore'> & { getLanguage(): string }} dependencies
 * @returns {AccountService}
 */
export function createAccountService({ api, accountStore, getLanguage }) {
  let isLanguageUnsent = false;

  async function storeResponse(responsePromise) {
    const { data: account } = await responsePromise;
    accountStore.setAccount(account);
    return account;
  }

  async function fetchAccount() {
    if (!isLanguageUnsent) {
      return storeResponse(api.get('/account'));
    }
    const account = await storeResponse(api.patch('/account', { language: getLanguage() }));
    isLanguageUnsent = account.language !== getLanguage();
    return account;
  }

  return {
    fetchAccount,
    refresh: () => fetchAccount().catch(ignoreApiError),
    markLanguageChanged() {
      isLanguageUnsent = true;
    },
    async requestIdentityCode(identity) {
      return (await api.post('/account/identities/codes', { ...identity, language: getLanguage() })).data;
    },
    linkIdentity: (attempt) => storeResponse(api.post('/account/identities', attempt)),
    unlinkIdentity: (identityId) => storeResponse(api.delete(`/account/identities/${identityId}`)),
    listSessions: async () => (await api.get('/sessions')).data.sessions,
    revokeSession: (sessionId) => api.delete(`/sessions/${sessionId}`),
  };
}
