/* eslint-env browser */
import {TOUCH_TARGET} from '../../styles/metrics';

// A link in a sentence is exempt in WCAG 2.5.5, and a switch's target is its row.
const CONTROL_SELECTOR =
  ':is([role=button], [role=checkbox], [role=radio], [role=tab], [role=slider], div[role=link], textarea, input:not([role=switch]))';

/** Returns the name and size of each visible control that is smaller than `TOUCH_TARGET`. */
export function listSmallTargets(page) {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({visible: true})
    .evaluateAll(
      (elements, minSize) =>
        elements
          .filter(
            ({offsetWidth, offsetHeight}) =>
              Math.min(offsetWidth, offsetHeight) < minSize,
          )
          .map(
            ({ariaLabel, textContent, offsetWidth, offsetHeight}) =>
              `${ariaLabel ?? textContent}: ${offsetWidth} x ${offsetHeight}`,
          ),
      TOUCH_TARGET,
    );
}
