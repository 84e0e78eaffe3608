import {ConfirmationSheet} from '../../components/popups/ConfirmationSheet';
import {useSnackbar} from '../../components/popups/useSnackbar';
import {useFunctionMutation} from '../../data/backend/useFunctionMutation';
import {useDisplayName} from '../../data/profiles';
import {getRefusalMessage} from '../../logic/localization/refusalMessage';
import {translate} from '../../logic/localization/translate';

/** Confirms, then calls `functionName` about `userId`. Its text is at `friends.<functionName>`. */
export function PersonConfirmationSheet({
  functionName,
  userId,
  isDestructive,
  onClose,
}) {
  const {showSnackbar} = useSnackbar();
  const name = useDisplayName(userId);
  const getText = (key) => translate(`friends.${functionName}.${key}`, {name});
  const {mutate, error, isPending} = useFunctionMutation(functionName, {
    onSuccess() {
      onClose();
      showSnackbar({message: getText('done')});
    },
  });

  return (
    <ConfirmationSheet
      title={getText('title')}
      message={getText('message')}
      confirmLabel={getText('confirm')}
      isDestructive={isDestructive}
      isLoading={isPending}
      error={error && getRefusalMessage(error, 'friends')}
      onConfirm={() => mutate({otherId: userId})}
      onClose={onClose}
      testID={functionName}
    />
  );
}
