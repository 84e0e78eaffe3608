import {ConfirmationSheet} from '../../../components/popups/ConfirmationSheet';
import {useRemoveMessage} from '../../../data/chat/messages';
import {useDiscardMessage, useUnsentMessages} from '../../../data/chat/outbox';
import {useSession} from '../../../data/session/SessionContext';
import {getRefusalMessage} from '../../../logic/localization/refusalMessage';
import {translate} from '../../../logic/localization/translate';

export function RemoveMessageSheet({conversationId, message, onClose}) {
  const {userId} = useSession();
  const {mutate: removeMessage, isPending, error} = useRemoveMessage();
  const {mutate: discardMessage} = useDiscardMessage();
  // The message can leave the outbox while this sheet is open.
  const isUnsent = useUnsentMessages(conversationId).data?.some(
    ({id}) => id === message.id,
  );
  const sentKey = message.authorId === userId ? 'chat.delete' : 'chat.remove';
  const textKey = isUnsent ? 'chat.discard' : sentKey;

  function handleConfirm() {
    if (isUnsent) {
      discardMessage(message, {onSuccess: onClose});
    } else {
      removeMessage(
        {conversationId, messageId: message.id},
        {onSuccess: onClose},
      );
    }
  }

  return (
    <ConfirmationSheet
      title={translate(`${textKey}.title`)}
      message={translate(`${textKey}.message`)}
      confirmLabel={translate(`${sentKey}.confirm`)}
      isDestructive
      isLoading={isPending}
      error={error && getRefusalMessage(error, 'chat')}
      onConfirm={handleConfirm}
      onClose={onClose}
      testID="chat.removeSheet"
    />
  );
}
