export const screenReader = {
  /** Does nothing, because web/keyboard/dialogFocus.js moves the focus into every dialog. */
  focusDialog() {},
};
