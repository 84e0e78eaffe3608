/** The BillingService of the web app, which has no store: subscriptions are bought on the phone. */
export const billing = {
  store: null,
  getProducts: async () => [],

  async purchase() {
    throw new Error('billing.purchase requires billing.store, which is null');
  },

  restore: async () => [],
  listUnfinishedPurchases: async () => [],
  finishPurchase: async () => {},
  onPurchaseUpdate: () => () => {},
};
