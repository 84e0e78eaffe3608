import {FLOATING_BUTTON_CLEARANCE, SPACING} from '../../styles/metrics';

/** Returns the padding style of a page's scrolling content. */
export function getPagePadding({hasFloatingButton}) {
  return {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom:
      SPACING.lg + (hasFloatingButton ? FLOATING_BUTTON_CLEARANCE : 0),
  };
}
