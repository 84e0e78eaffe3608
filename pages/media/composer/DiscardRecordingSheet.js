import {ConfirmationSheet} from '../../../components/popups/ConfirmationSheet';
import {translate} from '../../../logic/localization/translate';

export function DiscardRecordingSheet(sheetProps) {
  return (
    <ConfirmationSheet
      title={translate('media.discard.title')}
      message={translate('media.discard.message')}
      confirmLabel={translate('common.discard')}
      cancelLabel={translate('media.discard.cancel')}
      isDestructive
      testID="discardRecording"
      {...sheetProps}
    />
  );
}
