import { consumeQuota } from '../../server/src/account/quotas.js';
import { purchasePlan } from '../support/previewPlatform.js';

const openPlan = (device) => device.navigate('Tabs', { screen: 'Plan' });

function createPaidScene(name, vipUntil) {
  return {
    name,
    async prepare(device, { server }) {
      await server.grantPlan(device.account.accountId, vipUntil);
      await openPlan(device);
    },
  };
}

function createPurchaseScene(name, choice) {
  return {
    name,
    async prepare(device) {
      await openPlan(device);
      await purchasePlan(device, choice);
      await device.page.getByTestId('toast').waitFor();
    },
  };
}

/** Opens Plan on a device that has not stored the account yet. `handleRoute` answers the request for it. */
function createFirstLoadScene(name, handleRoute) {
  return {
    name,
    async prepare(device) {
      await device.waitForRequests();
      await device.page.route('**/account', handleRoute);
      await device.page.evaluate(() => globalThis.sorotta.services.accountStore.setState({ account: null }));
      await openPlan(device);
    },
  };
}

export const scenes = [
  { name: 'free', prepare: openPlan },
  createPaidScene('paid', '2028-01-07'),
  createPaidScene('lapsed', '2026-12-31'),
  {
    name: 'quota-used-up',
    async prepare(device, { server }) {
      const { database, clock } = server.services;
      for (const kind of [...Array(5).fill('ai'), ...Array(3).fill('photoRead')]) {
        await consumeQuota(database, { accountId: device.account.accountId, kind, now: clock.now() });
      }
      await openPlan(device);
    },
  },
  createPurchaseScene('purchased', 'pay'),
  createPurchaseScene('refused', 'refuse'),
  createFirstLoadScene('loading', () => {}),
  createFirstLoadScene('error', (route) => route.abort()),
  {
    name: 'purchase-unavailable',
    isIsolated: true,
    async prepare(device) {
      await device.page.evaluate(() => (globalThis.sorotta.services.billing.isPurchaseAvailable = false));
      await openPlan(device);
    },
  },
  {
    name: 'offline',
    async prepare(device) {
      await openPlan(device);
      await device.setOffline(true);
    },
  },
];
