import {translate} from '../../logic/localization/translate';
import {Button} from '../buttons/Button';
import {extendTestID} from '../extendTestID';
import {Notice} from '../states/Notice';
import {AppText} from '../text/AppText';
import {Sheet} from './Sheet';

/** Asks for confirmation and stays open after `onConfirm` so that it can show an `error`. */
export function ConfirmationSheet({
  message,
  confirmLabel,
  cancelLabel = translate('common.cancel'),
  isDestructive = false,
  isLoading = false,
  error,
  onConfirm,
  onClose,
  testID,
  children,
  ...sheetProps
}) {
  return (
    <Sheet
      onClose={onClose}
      testID={testID}
      footer={
        <>
          {Boolean(error) && <Notice tone="error" message={error} />}
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            isLoading={isLoading}
            onPress={onConfirm}
            testID={extendTestID(testID, 'confirmButton')}
          />
          <Button
            label={cancelLabel}
            variant="tonal"
            onPress={onClose}
            testID={extendTestID(testID, 'cancelButton')}
          />
        </>
      }
      {...sheetProps}>
      <AppText color="onSurfaceVariant">{message}</AppText>
      {children}
    </Sheet>
  );
}
