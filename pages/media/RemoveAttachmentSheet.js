import {useMutation} from '@tanstack/react-query';
import {useEffect} from 'react';
import {Keyboard} from 'react-native';

import {ConfirmationSheet} from '../../components/popups/ConfirmationSheet';
import {removeAttachmentFiles} from '../../data/media/attachments';
import {useSession} from '../../data/session/SessionContext';
import {translate} from '../../logic/localization/translate';

/** Asks, then awaits `onRemove(attachment)` and only then deletes its files. */
export function RemoveAttachmentSheet({attachment, onRemove, onClose}) {
  const {mediaStore} = useSession();
  const {
    mutate: removeAttachment,
    isPending,
    isError,
  } = useMutation({
    async mutationFn() {
      await onRemove(attachment);
      await removeAttachmentFiles(mediaStore, attachment);
    },
    onSuccess: onClose,
  });

  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <ConfirmationSheet
      title={translate(`media.kinds.${attachment.kind}.removeTitle`)}
      message={translate('media.removeMessage')}
      confirmLabel={translate('media.remove')}
      isDestructive
      isLoading={isPending}
      error={isError && translate('common.saveFailed')}
      onConfirm={() => removeAttachment()}
      onClose={onClose}
      testID="removeAttachment"
    />
  );
}
