import { describeAccount } from '../src/account/describeAccount.js';
import { extendPlan } from '../src/account/extendPlan.js';
import { updateVipUntil } from '../src/account/queries.js';
import { createApp } from '../src/createApp.js';
import { requireSession } from '../src/sessions/middleware.js';

/**
 * Creates the production app plus the server side of the billing fake.
 *
 * @param {import('../src/createServices.js').Services} services
 * @returns {import('hono').Hono}
 */
export function createDevApp(services) {
  const { database, clock } = services;
  const app = createApp(services);
  const purchasedUntilByAccountId = new Map();

  app.post('/dev/billing/purchase', requireSession('account'), async (context) => {
    const { accountId } = context.get('session');
    purchasedUntilByAccountId.set(accountId, await extendPlan(database, accountId, clock.now()));
    return context.json(await describeAccount(database, accountId, clock.now()));
  });

  app.post('/dev/billing/restore', requireSession('account'), async (context) => {
    const { accountId } = context.get('session');
    if (purchasedUntilByAccountId.has(accountId)) {
      await updateVipUntil(database, accountId, purchasedUntilByAccountId.get(accountId));
    }
    return context.json(await describeAccount(database, accountId, clock.now()));
  });

  return app;
}
