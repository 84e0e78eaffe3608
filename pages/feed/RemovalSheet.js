import {ConfirmationSheet} from '../../components/popups/ConfirmationSheet';
import {useSnackbar} from '../../components/popups/useSnackbar';
import {getRefusalMessage} from '../../logic/localization/refusalMessage';
import {translate} from '../../logic/localization/translate';

/** Confirms, then runs `mutation` with `input`. `textKey` has a `title`, `message`, `action` and `done`. */
export function RemovalSheet({textKey, mutation, input, onClose, onRemoved}) {
  const {showSnackbar} = useSnackbar();

  function closeSheet() {
    mutation.reset();
    onClose();
  }

  function handleRemoved() {
    onClose();
    showSnackbar({message: translate(`${textKey}.done`)});
    onRemoved?.();
  }

  return (
    <ConfirmationSheet
      title={translate(`${textKey}.title`)}
      message={translate(`${textKey}.message`)}
      confirmLabel={translate(`${textKey}.action`)}
      isDestructive
      isLoading={mutation.isPending}
      error={mutation.error && getRefusalMessage(mutation.error, 'feed')}
      onConfirm={() => mutation.mutate(input, {onSuccess: handleRemoved})}
      onClose={closeSheet}
      testID="removalSheet"
    />
  );
}
