import {Keyboard} from 'react-native';

import {DiscardSheet} from '../../components/popups/DiscardSheet';
import {Sheet} from '../../components/popups/Sheet';
import {usePopup} from '../../components/popups/usePopup';
import {translate} from '../../logic/localization/translate';
import {SaveFooter} from './SaveFooter';

/** Renders a form that `mutation` saves, with its error, and asks before closing while `isDirty`. */
export function FormSheet({
  mutation,
  isDirty,
  saveLabel = translate('common.save'),
  onSave,
  onClose,
  ...sheetProps
}) {
  const discardConfirmation = usePopup();

  function confirmDiscard() {
    Keyboard.dismiss();
    discardConfirmation.open();
  }

  return (
    <>
      <Sheet
        onClose={isDirty ? confirmDiscard : onClose}
        footer={
          <SaveFooter mutation={mutation} label={saveLabel} onSave={onSave} />
        }
        {...sheetProps}
      />
      <DiscardSheet
        isOpen={discardConfirmation.isOpen}
        onConfirm={onClose}
        onClose={discardConfirmation.close}
      />
    </>
  );
}
