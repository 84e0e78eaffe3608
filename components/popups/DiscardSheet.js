import {translate} from '../../logic/localization/translate';
import {ConfirmationSheet} from './ConfirmationSheet';

/** Asks whether to discard unsaved changes. Takes the props of `ConfirmationSheet`. */
export function DiscardSheet(sheetProps) {
  return (
    <ConfirmationSheet
      title={translate('common.discardTitle')}
      message={translate('common.discardMessage')}
      confirmLabel={translate('common.discard')}
      cancelLabel={translate('common.keepEditing')}
      isDestructive
      {...sheetProps}
    />
  );
}
