import {HOST_PRODUCT_IDS} from '@streamside/functions/domain/billing';
import {DAY_MS} from '@streamside/functions/domain/durations';

import {createEmitter} from '../../logic/events/emitter';
import {createFakeStorage} from './storage';

const PURCHASES_KEY = 'purchases';
const PRODUCTS = [
  {
    id: HOST_PRODUCT_IDS.monthly,
    displayPrice: '$4.99',
    price: 4.99,
    dayCount: 30,
  },
  {
    id: HOST_PRODUCT_IDS.yearly,
    displayPrice: '$47.99',
    price: 47.99,
    dayCount: 365,
  },
];

/**
 * Returns a BillingService that charges nothing and keeps its purchases in
 * `storage`. A receipt is the subscription as unsigned JSON. `outcome` is the
 * store's behavior: `purchased`, `pending`, `cancelled`, `failed` or `unavailable`.
 */
export function createFakeBilling({
  store = 'appStore',
  storage = createFakeStorage(),
  outcome: initialOutcome = 'purchased',
} = {}) {
  const updates = createEmitter();
  let outcome = initialOutcome;
  let pendingOrder;

  async function listPurchases() {
    return JSON.parse(await storage.getItem(PURCHASES_KEY)) ?? [];
  }

  async function savePurchase(purchase) {
    const others = (await listPurchases()).filter(({id}) => id !== purchase.id);
    await storage.setItem(PURCHASES_KEY, JSON.stringify([...others, purchase]));
    return purchase;
  }

  function createPurchase({productId, accountToken}) {
    const {dayCount} = PRODUCTS.find(({id}) => id === productId);
    const storeId = `fake-${accountToken}`;
    const receipt = JSON.stringify({
      storeId,
      productId,
      accountToken,
      status: 'active',
      // The functions compare it with the system clock.
      expiresAt: Date.now() + dayCount * DAY_MS,
      willRenew: true,
    });
    return savePurchase({id: storeId, receipt, isFinished: false});
  }

  function assertOutcomeIsNot(...failingOutcomes) {
    if (failingOutcomes.includes(outcome)) {
      throw new Error(`The fake store has outcome ${outcome}`);
    }
  }

  return {
    store,
    async getProducts(productIds) {
      assertOutcomeIsNot('unavailable');
      return PRODUCTS.filter(({id}) => productIds.includes(id));
    },
    async purchase(order) {
      assertOutcomeIsNot('unavailable', 'failed');
      if (outcome === 'pending') {
        pendingOrder = order;
      }
      return outcome === 'purchased'
        ? {status: outcome, purchase: await createPurchase(order)}
        : {status: outcome};
    },
    async restore() {
      assertOutcomeIsNot('unavailable');
      return listPurchases();
    },
    listUnfinishedPurchases: async () =>
      (await listPurchases()).filter(({isFinished}) => !isFinished),
    finishPurchase: (purchase) => savePurchase({...purchase, isFinished: true}),
    onPurchaseUpdate: updates.subscribe,

    setOutcome(value) {
      outcome = value;
    },
    async approvePendingPurchase() {
      await createPurchase(pendingOrder);
      updates.emit();
    },
  };
}
