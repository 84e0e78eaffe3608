import './focusRing.css';

import {startDialogFocus} from './dialogFocus';

/** The controls that neither the browser nor react-native-web activates with each key. */
const CONTROL_SELECTORS = {
  ' ': ':is([role=checkbox], [role=radio], [role=switch], [role=tab]):not(input, button)',
  Enter: '[role=link]:not([href]), input[role=switch]',
};

function activateControl(event) {
  const selector = CONTROL_SELECTORS[event.key];
  if (selector && event.target.matches(selector)) {
    event.preventDefault();
    if (!event.repeat) {
      event.target.click();
    }
  }
}

/** Makes the phone's controls and sheets usable from a keyboard. Call it once per page. */
export function startKeyboardSupport() {
  // Pressables and text inputs stop the propagation of key events.
  window.addEventListener('keydown', activateControl, {capture: true});
  startDialogFocus();
}
