export const SPACING = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
};
export const RADIUS = {tile: 12, card: 16, sheet: 24, pill: 999};
export const TOUCH_TARGET = 44;
export const CONTROL_HEIGHT = 52;

/** The width of seven touch targets, which exceeds the content width of a 320-point page. */
export const MIN_WEEK_WIDTH = 7 * TOUCH_TARGET;

/** The height of the tab bar without the bottom safe-area inset. */
export const TAB_BAR_HEIGHT = 64;

/** The vertical space that a floating button and its bottom margin occupy. */
export const FLOATING_BUTTON_CLEARANCE = CONTROL_HEIGHT + SPACING.lg;

/** The largest font scale for text inside a shape of fixed size. */
export const FIXED_SHAPE_FONT_SCALE = 1.3;

/** The largest font scale for text that shares a bar with other controls. */
export const BAR_FONT_SCALE = 1.4;
