/** Returns a verifier that trusts the unsigned receipts of `dev/fakes/billing.js`. A notification's payload is the subscription. */
export function createFakeReceiptVerifier() {
  const storeVerifier = {
    verifyReceipt: async (receipt) => JSON.parse(receipt),
    verifyNotification: async (subscription) => subscription,
  };
  return {appStore: storeVerifier, playStore: storeVerifier};
}
