import { listIdentities } from './identities.js';
import { getAccount } from './queries.js';
import { getAccountQuota, getTier } from './quotas.js';

/**
 * @param {import('../database/createDatabase.js').Queryable} queryable
 * @param {string} accountId
 * @param {Date} now
 * @returns {Promise<import('zod').infer<typeof import('./routes.js').accountSchema>>}
 */
export async function describeAccount(queryable, accountId, now) {
  const account = await getAccount(queryable, accountId);
  const identities = await listIdentities(queryable, accountId);
  return {
    id: accountId,
    email: identities.find(({ channel }) => channel === 'email')?.recipient ?? null,
    language: account.language,
    tier: getTier(account, now),
    vipUntil: account.vipUntil,
    identities,
    quotas: {
      ai: await getAccountQuota(queryable, { account, kind: 'ai', now }),
      photoRead: await getAccountQuota(queryable, { account, kind: 'photoRead', now }),
    },
  };
}
