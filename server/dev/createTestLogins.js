import { randomUUID } from 'node:crypto';
import { findOrCreateAccount } from '../src/account/identities.js';
import { updateVipUntil } from '../src/account/queries.js';
import { createSession } from '../src/sessions/tokens.js';
import { findStaffByEmail } from '../src/staff/queries.js';
import { createApiClient } from './createApiClient.js';

/**
 * @typedef {import('./createApiClient.js').ApiClient & { token: string, email: string }} SignedInClient
 * @typedef {object} TestLogins
 * @property {(email?: string, options?: { language?: string, deviceName?: string })
 *   => Promise<SignedInClient & { accountId: string }>} signIn A new or absent `email` creates an account.
 * @property {(email: string) => Promise<SignedInClient & { staffId: string, officeId: string | null }>} signInStaff
 * @property {(accountId: string, vipUntil?: string | null) => Promise<void>} grantPlan
 */

/** @returns {string} A unique address. */
export function createEmail() {
  return `${randomUUID()}@example.test`;
}

/**
 * Opens sessions with no code. These are function calls in the server's process, and no route exposes them.
 *
 * @param {import('../src/createServices.js').Services} services
 * @param {string} url The address of the server.
 * @returns {TestLogins}
 */
export function createTestLogins(services, url) {
  return {
    async signIn(email = createEmail(), { language = 'en', deviceName = 'Test device' } = {}) {
      const { accountId } = await findOrCreateAccount(services, { channel: 'email', recipient: email, language });
      const token = await createSession(services, { role: 'account', accountId, deviceName });
      return { accountId, email, token, ...createApiClient(url, token) };
    },
    async signInStaff(email) {
      const { id: staffId, role, officeId } = await findStaffByEmail(services.database, email);
      const token = await createSession(services, { role, staffId, deviceName: 'Test console' });
      return { staffId, officeId, email, token, ...createApiClient(url, token) };
    },
    grantPlan: (accountId, vipUntil = '2099-12-31') => updateVipUntil(services.database, accountId, vipUntil),
  };
}
