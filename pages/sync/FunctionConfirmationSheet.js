import {ConfirmationSheet} from '../../components/popups/ConfirmationSheet';
import {useSnackbar} from '../../components/popups/useSnackbar';
import {useFunctionMutation} from '../../data/backend/useFunctionMutation';
import {getRefusalMessage} from '../../logic/localization/refusalMessage';
import {translate} from '../../logic/localization/translate';

/**
 * Confirms, then calls `functionName` with `input`. Render it only while it is
 * open. Its `title`, `message`, `confirm` and optional `done` texts are at
 * `<feature>.<textKey>`, filled from `values`.
 */
export function FunctionConfirmationSheet({
  feature,
  functionName,
  textKey = functionName,
  input,
  values,
  onClose,
  onSuccess,
  ...sheetProps
}) {
  const {showSnackbar} = useSnackbar();
  const getText = (key, options) =>
    translate(`${feature}.${textKey}.${key}`, {...values, ...options});
  const {mutate, error, isPending} = useFunctionMutation(functionName, {
    onSuccess() {
      const message = getText('done', {defaultValue: ''});
      onClose();
      onSuccess?.();
      if (message) {
        showSnackbar({message});
      }
    },
  });

  return (
    <ConfirmationSheet
      title={getText('title')}
      message={getText('message')}
      confirmLabel={getText('confirm')}
      isLoading={isPending}
      error={error && getRefusalMessage(error, feature)}
      onConfirm={() => mutate(input)}
      onClose={onClose}
      testID={textKey}
      {...sheetProps}
    />
  );
}
