import { Alert, Platform } from 'react-native';
import { createUnavailableBilling } from '../../app/services/billing/createUnavailableBilling.js';

const DIALOG_TITLE = 'Test store';
const OUTCOMES_BY_CHOICE = { cancel: 'cancelled', refuse: 'refused', pay: 'purchased' };

function promptForChoice() {
  if (Platform.OS === 'web') {
    return window.prompt(`${DIALOG_TITLE}: type "pay" or "refuse". No money moves.`, 'pay');
  }
  return new Promise((resolve) => {
    const buttons = Object.keys(OUTCOMES_BY_CHOICE).map((choice) => ({ text: choice, onPress: () => resolve(choice) }));
    Alert.alert(DIALOG_TITLE, 'No money moves.', buttons);
  });
}

/**
 * Stands in for a billing vendor. A dialog takes the place of the payment sheet, and the server's dev entry sets the tier.
 *
 * @param {Pick<import('../../app/services/createServices.js').Services, 'api' | 'account'>} dependencies
 * @returns {import('../../app/services/billing/createUnavailableBilling.js').Billing}
 */
export function createFakeBilling({ api, account }) {
  return {
    isPurchaseAvailable: true,
    getPlan: createUnavailableBilling({ account }).getPlan,
    async purchaseYearly() {
      const outcome = OUTCOMES_BY_CHOICE[await promptForChoice()] ?? 'cancelled';
      if (outcome === 'purchased') {
        await api.post('/dev/billing/purchase');
      }
      return outcome;
    },
    async restore() {
      const { data } = await api.post('/dev/billing/restore');
      return data.tier === 'vip' ? 'restored' : 'nothingToRestore';
    },
  };
}
