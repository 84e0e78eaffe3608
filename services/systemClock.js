export const systemClock = {
  /** Returns the current time in epoch milliseconds. */
  getNow: () => Date.now(),
};
