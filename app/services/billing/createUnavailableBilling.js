/**
 * @typedef {object} Billing
 * @property {boolean} isPurchaseAvailable
 * @property {() => Promise<Pick<import('../account/createAccountService.js').Account, 'tier' | 'vipUntil' | 'quotas'>>} getPlan
 * @property {() => Promise<'purchased' | 'refused' | 'cancelled' | 'unavailable'>} purchaseYearly
 * @property {() => Promise<'restored' | 'nothingToRestore' | 'unavailable'>} restore
 */

/**
 * Creates the billing of a build with no vendor. It reads the plan, which an operator grants on the server.
 *
 * @param {Pick<import('../createServices.js').Services, 'account'>} dependencies
 * @returns {Billing}
 */
export function createUnavailableBilling({ account }) {
  return {
    isPurchaseAvailable: false,
    async getPlan() {
      const { tier, vipUntil, quotas } = await account.fetchAccount();
      return { tier, vipUntil, quotas };
    },
    purchaseYearly: async () => 'unavailable',
    restore: async () => 'unavailable',
  };
}
