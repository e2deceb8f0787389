import { decodeJwt } from 'jose/jwt/decode';
import { createStore } from 'zustand/vanilla';
import { ignoreApiError } from '../api/ApiError.js';

const TOKEN_KEY = 'sessionToken';
const RENEWAL_AGE_SECONDS = 7 * 24 * 60 * 60;
const SIGN_OUT_REASONS_BY_CODE = { session_revoked: 'revoked', account_deleted: 'deleted' };

/**
 * @typedef {object} Session
 * @property {'loading' | 'signedOut' | 'signedIn'} status
 * @property {string | null} accountId
 * @property {'expired' | 'revoked' | 'deleted' | null} signOutReason Null when the user signed out.
 */

/**
 * @typedef {object} AuthService
 * @property {import('zustand').StoreApi<Session>} store
 * @property {() => string | null} getToken
 * @property {() => Promise<('email' | 'phone')[]>} getChannels
 * @property {(identity: { channel: string, recipient: string }) => Promise<{ recipient: string }>} requestCode
 * @property {(attempt: { channel: string, recipient: string, code: string }) => Promise<{ isNewAccount: boolean }>} verifyCode
 * @property {() => Promise<void>} restoreSession
 * @property {() => Promise<void>} renewTokenIfDue
 * @property {() => Promise<void>} signOut Removes the account's local data.
 * @property {() => Promise<void>} deleteAccount
 * @property {(error: import('../api/ApiError.js').ApiError) => Promise<void>} handleUnauthorized
 */

/**
 * @param {object} dependencies
 * @param {import('axios').AxiosInstance} dependencies.api
 * @param {import('../../platform/types.js').Platform} dependencies.platform
 * @param {{ now(): Date }} dependencies.clock
 * @param {() => string} dependencies.getLanguage
 * @param {(accountId: string, options: { isSignIn: boolean }) => Promise<void>} dependencies.onSessionStart Awaited
 *   before the status becomes 'signedIn'.
 * @param {(reason: Session['signOutReason']) => Promise<void>} dependencies.onSessionEnd
 * @param {'/auth' | '/auth/staff'} [dependencies.signInPath]
 * @returns {AuthService}
 */
export function createAuthService({
  api,
  platform,
  clock,
  getLanguage,
  onSessionStart,
  onSessionEnd,
  signInPath = '/auth',
}) {
  const { secureStorage, device } = platform;
  const store = createStore(() => ({ status: 'loading', accountId: null, signOutReason: null }));
  let token = null;
  let isDeletingAccount = false;

  const getEpochSeconds = () => clock.now().getTime() / 1000;

  async function saveToken(newToken) {
    await secureStorage.setItem(TOKEN_KEY, newToken);
    token = newToken;
  }

  async function renewTokenIfDue() {
    const currentToken = token;
    if (currentToken && getEpochSeconds() - decodeJwt(currentToken).iat > RENEWAL_AGE_SECONDS) {
      const response = await api.post('/session/renewal').catch(ignoreApiError);
      if (response && token === currentToken) {
        await saveToken(response.data.token);
      }
    }
  }

  async function startSession({ isSignIn }) {
    const { sub: accountId, exp: expiresAt } = decodeJwt(token);
    await onSessionStart(accountId, { isSignIn });
    // The device's clock may be wrong, and an offline user cannot sign in again, so only the server ends a session.
    if (expiresAt <= getEpochSeconds()) {
      await renewTokenIfDue();
    }
    if (token) {
      store.setState({ status: 'signedIn', accountId, signOutReason: null });
    }
  }

  async function endSession(signOutReason) {
    token = null;
    store.setState({ status: 'signedOut', accountId: null, signOutReason });
    await Promise.all([secureStorage.removeItem(TOKEN_KEY), onSessionEnd(signOutReason)]);
  }

  return {
    store,
    renewTokenIfDue,
    getToken: () => token,
    getChannels: async () => (await api.get('/auth/channels')).data.channels,
    async requestCode({ channel, recipient }) {
      return (await api.post(`${signInPath}/codes`, { channel, recipient, language: getLanguage() })).data;
    },
    async verifyCode({ channel, recipient, code }) {
      const body = { channel, recipient, code, language: getLanguage(), deviceName: device.name };
      const { data } = await api.post(`${signInPath}/sessions`, body);
      await saveToken(data.token);
      await startSession({ isSignIn: true });
      return { isNewAccount: data.isNewAccount };
    },
    async restoreSession() {
      try {
        token = await secureStorage.getItem(TOKEN_KEY);
        if (token) {
          await startSession({ isSignIn: false });
        }
      } finally {
        if (store.getState().status === 'loading') {
          token = null;
          store.setState({ status: 'signedOut' });
        }
      }
    },
    async signOut() {
      // Signing out also works offline, so it does not wait for the server.
      api.delete('/session', { headers: { Authorization: `Bearer ${token}` } }).catch(ignoreApiError);
      await endSession(null);
    },
    async deleteAccount() {
      isDeletingAccount = true;
      try {
        await api.delete('/account').catch((error) => {
          // An earlier attempt may have succeeded without its response arriving.
          if (error.code !== 'account_deleted') {
            throw error;
          }
        });
        await endSession('deleted');
      } finally {
        isDeletingAccount = false;
      }
    },
    async handleUnauthorized({ code }) {
      // A deletion from this device ends the session itself, so that its caller can await the erasure.
      if (token && !isDeletingAccount) {
        await endSession(SIGN_OUT_REASONS_BY_CODE[code] ?? 'expired');
      }
    },
  };
}
