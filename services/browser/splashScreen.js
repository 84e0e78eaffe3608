/** A browser has no launch screen, so `hide` is a no-op. */
export const splashScreen = {
  hide() {},
};
