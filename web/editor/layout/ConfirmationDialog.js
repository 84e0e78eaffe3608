import {Button} from '../../../components/buttons/Button';
import {useSnackbar} from '../../../components/popups/useSnackbar';
import {RefusalNotice} from '../../../components/states/RefusalNotice';
import {translate} from '../../../logic/localization/translate';
import {Dialog} from './Dialog';

/**
 * Confirms, then runs `mutation` with `input`. Its `title`, `message`, `confirm`
 * and `done` texts are at `editor.confirmations.<textKey>`.
 */
export function ConfirmationDialog({
  textKey,
  mutation,
  input,
  isDestructive = false,
  onSuccess,
  onClose,
}) {
  const {showSnackbar} = useSnackbar();
  const getText = (key) => translate(`editor.confirmations.${textKey}.${key}`);

  function closeDialog() {
    if (!mutation.isPending) {
      mutation.reset();
      onClose();
    }
  }

  function handleSuccess(result) {
    onClose();
    onSuccess?.(result);
    showSnackbar({message: getText('done')});
  }

  return (
    <Dialog
      title={getText('title')}
      message={getText('message')}
      onClose={closeDialog}
      actions={
        <Button
          label={getText('confirm')}
          variant={isDestructive ? 'destructive' : 'primary'}
          isCompact
          isLoading={mutation.isPending}
          onPress={() => mutation.mutate(input, {onSuccess: handleSuccess})}
        />
      }>
      <RefusalNotice error={mutation.error} feature="editor" />
    </Dialog>
  );
}
