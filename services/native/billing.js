import {Platform} from 'react-native';

import {Billing} from '../../modules/billing';

/** Returns the BillingService of the phone's store. A purchase is `{id, receipt}`. */
export function createBilling() {
  const store = Platform.OS === 'ios' ? 'appStore' : 'playStore';

  return {
    store,

    /** Resolves `{id, displayPrice, price}` of each product that the store sells. */
    getProducts: (productIds) => Billing.getProducts(productIds),

    /** Resolves `{status}`: `cancelled`, `pending`, or `purchased` with `purchase`. */
    purchase: ({productId, accountToken}) =>
      Billing.purchase(productId, accountToken),

    /** Resolves the store account's current purchases. iOS prompts for authentication. */
    restore: () => Billing.restore(),

    /** Resolves the purchases that await verification, without a prompt. */
    listUnfinishedPurchases: () => Billing.listUnfinishedPurchases(),

    async finishPurchase({id}) {
      // On Google Play, the server's acknowledgement finishes a purchase.
      if (store === 'appStore') {
        await Billing.finishPurchase(id);
      }
    },

    /** Calls `listener` when a purchase changes outside `purchase()`. Returns the unsubscribe function. */
    onPurchaseUpdate(listener) {
      const subscription = Billing.addListener('onPurchaseUpdate', listener);
      return () => subscription.remove();
    },
  };
}
