/** The tab coordinator of a phone, where no other process opens the app's storage. */
export const singleTabCoordinator = {
  getTabIndex: async () => 0,
  runExclusive: (lockName, operation) => operation(),
  claimStorage: async () => false,
  publish() {},
  subscribe: () => () => {},
};
