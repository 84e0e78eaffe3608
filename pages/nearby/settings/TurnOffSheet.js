import {ConfirmationSheet} from '../../../components/popups/ConfirmationSheet';
import {useDeleteMapPresence} from '../../../data/nearby';
import {getRefusalMessage} from '../../../logic/localization/refusalMessage';
import {translate} from '../../../logic/localization/translate';

export function TurnOffSheet({onTurnedOff, onClose}) {
  const deletion = useDeleteMapPresence();

  function finishDeletion() {
    onClose();
    onTurnedOff();
  }

  return (
    <ConfirmationSheet
      title={translate('nearby.turnOff.title')}
      message={translate('nearby.turnOff.message')}
      confirmLabel={translate('nearby.turnOff.confirm')}
      isDestructive
      isLoading={deletion.isPending}
      error={deletion.error && getRefusalMessage(deletion.error, 'nearby')}
      onConfirm={() => deletion.mutate({}, {onSuccess: finishDeletion})}
      onClose={onClose}
      testID="nearbySettings.turnOff"
    />
  );
}
