import {IconButton} from '../../../components/buttons/IconButton';
import {ConfirmationSheet} from '../../../components/popups/ConfirmationSheet';
import {usePopup} from '../../../components/popups/usePopup';
import {useDeletePrayerUpdate} from '../../../data/prayerRequests';
import {useFormatInstant} from '../../../data/useFormatInstant';
import {translate} from '../../../logic/localization/translate';

export function DeleteUpdateButton({requestId, update, onDeleted}) {
  const {mutate: deleteUpdate} = useDeletePrayerUpdate();
  const formatInstant = useFormatInstant();
  const confirmation = usePopup();

  function confirmDeletion() {
    confirmation.close();
    deleteUpdate({requestId, updateId: update.id}, {onSuccess: onDeleted});
  }

  return (
    <>
      <IconButton
        icon="trash-can-outline"
        label={translate('prayer.updates.delete')}
        onPress={() => confirmation.open()}
        testID="prayerUpdateEditor.deleteButton"
      />
      <ConfirmationSheet
        isOpen={confirmation.isOpen}
        title={translate('prayer.updates.deleteTitle')}
        message={translate('prayer.updates.deleteMessage', {
          date: formatInstant(update.createdAt),
        })}
        confirmLabel={translate('common.delete')}
        isDestructive
        onConfirm={confirmDeletion}
        onClose={confirmation.close}
        testID="prayerUpdateEditor.deleteSheet"
      />
    </>
  );
}
