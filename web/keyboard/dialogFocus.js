import {translate} from '../../logic/localization/translate';

function findTopDialog() {
  return [...document.querySelectorAll('[aria-modal=true]')].at(-1);
}

function listTabStops(dialog) {
  return [...dialog.querySelectorAll('*')].filter(
    (element) =>
      element.tabIndex >= 0 &&
      !element.disabled &&
      element.getClientRects().length > 0,
  );
}

/** Wraps a Tab `event` that would move the focus out of `dialog`. */
function containFocus(dialog, event) {
  const tabStops = listTabStops(dialog);
  if (event.shiftKey) {
    tabStops.reverse();
  }
  const isInside = event.target !== dialog && dialog.contains(event.target);
  if (!isInside || event.target === tabStops.at(-1)) {
    event.preventDefault();
    tabStops[0]?.focus();
  }
}

function handleKeyDown(event) {
  const dialog = findTopDialog();
  if (!dialog || event.isComposing) {
    return;
  }
  if (event.key === 'Tab') {
    containFocus(dialog, event);
  } else if (event.key === 'Escape' && !event.repeat) {
    dialog
      .querySelector(`[aria-label="${translate('common.close')}"]`)
      ?.click();
  }
}

/**
 * Moves the focus into a modal dialog, keeps it there, and returns it to the
 * element that opened the dialog. Escape presses the dialog's close button.
 */
export function startDialogFocus() {
  const openerByDialog = new WeakMap();
  let currentDialog;
  let blurredElement;

  function enterDialog(dialog) {
    const hasAutoFocus = dialog.contains(document.activeElement);
    if (!openerByDialog.has(dialog)) {
      openerByDialog.set(
        dialog,
        hasAutoFocus ? blurredElement : document.activeElement,
      );
    }
    if (!hasAutoFocus) {
      dialog.tabIndex = -1;
      dialog.focus({preventScroll: true});
    }
  }

  function followTopDialog() {
    const dialog = findTopDialog();
    if (dialog === currentDialog) {
      return;
    }
    if (currentDialog && document.activeElement === document.body) {
      openerByDialog.get(currentDialog)?.focus({preventScroll: true});
    }
    if (dialog) {
      enterDialog(dialog);
    }
    currentDialog = dialog;
  }

  window.addEventListener('keydown', handleKeyDown, {capture: true});
  window.addEventListener('focusin', (event) => {
    blurredElement = event.relatedTarget;
  });
  new window.MutationObserver(followTopDialog).observe(document.body, {
    childList: true,
    subtree: true,
  });
}
