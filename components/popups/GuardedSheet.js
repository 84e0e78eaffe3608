import {Keyboard} from 'react-native';

import {DiscardSheet} from './DiscardSheet';
import {Sheet} from './Sheet';
import {usePopup} from './usePopup';

/** Renders a `Sheet` that confirms closing while it `hasUnsavedChanges`. Mount it only while open. */
export function GuardedSheet({hasUnsavedChanges, onClose, ...sheetProps}) {
  const confirmation = usePopup();

  function confirmDiscard() {
    Keyboard.dismiss();
    confirmation.open();
  }

  return (
    <>
      <Sheet
        onClose={hasUnsavedChanges ? confirmDiscard : onClose}
        {...sheetProps}
      />
      <DiscardSheet
        isOpen={confirmation.isOpen}
        onConfirm={onClose}
        onClose={confirmation.close}
      />
    </>
  );
}
