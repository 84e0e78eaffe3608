import {setStringAsync} from 'expo-clipboard';
import {isModerator} from '@streamside/functions/domain/groups';

import {ActionSheet} from '../../../components/popups/ActionSheet';
import {usePopup} from '../../../components/popups/usePopup';
import {useSnackbar} from '../../../components/popups/useSnackbar';
import {useSession} from '../../../data/session/SessionContext';
import {translate} from '../../../logic/localization/translate';
import {SafetySheets} from '../../reports/SafetySheets';
import {useSafetyActions} from '../../reports/useSafetyActions';
import {RemoveMessageSheet} from './RemoveMessageSheet';

/** Renders the actions of `menu.value`, a message, and the confirmations that they open. */
export function MessageActions({conversationId, groupRole, menu, onReply}) {
  const {userId} = useSession();
  const {showSnackbar} = useSnackbar();
  const removal = usePopup();
  const safety = useSafetyActions();

  async function copyText(text) {
    await setStringAsync(text);
    showSnackbar({message: translate('chat.actions.copied')});
  }

  function listActions(message) {
    const isOwn = message.authorId === userId;
    return [
      !message.status &&
        !message.isHidden && {
          icon: 'reply-outline',
          label: translate('chat.actions.reply'),
          onPress: () => onReply(message.id),
        },
      message.text && {
        icon: 'content-copy',
        label: translate('chat.actions.copy'),
        onPress: () => copyText(message.text),
      },
      (isOwn || isModerator(groupRole)) && {
        icon: 'trash-can-outline',
        label: translate(`chat.actions.${isOwn ? 'delete' : 'remove'}`),
        isDestructive: true,
        onPress: () => removal.open(message),
      },
      ...safety.listActions(message.authorId, {
        kind: 'message',
        conversationId,
        messageId: message.id,
      }),
    ].filter(Boolean);
  }

  return (
    <>
      {menu.isOpen && (
        <ActionSheet
          title={translate('chat.actions.title')}
          actions={listActions(menu.value)}
          onClose={menu.close}
          testID="chat.actions"
        />
      )}
      {removal.isOpen && (
        <RemoveMessageSheet
          conversationId={conversationId}
          message={removal.value}
          onClose={removal.close}
        />
      )}
      <SafetySheets safety={safety} />
    </>
  );
}
