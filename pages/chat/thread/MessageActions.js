import {isModerator} from '@streamside/functions/domain/groups';
import {useContext} from 'react';

import {ActionSheet} from '../../../components/popups/ActionSheet';
import {usePopup} from '../../../components/popups/usePopup';
import {OpenVersePreviewContext} from '../../../components/text/VersePreviewContext';
import {useCopyMessage} from '../../../components/useCopyMessage';
import {useSession} from '../../../data/session/SessionContext';
import {translate} from '../../../logic/localization/translate';
import {formatReference} from '../../../logic/scripture/osis';
import {findReferences} from '../../../logic/scripture/references';
import {SafetySheets} from '../../reports/SafetySheets';
import {useSafetyActions} from '../../reports/useSafetyActions';
import {RemoveMessageSheet} from './RemoveMessageSheet';

/** Renders the actions of `menu.value`, a message, and the confirmations that they open. */
export function MessageActions({conversationId, groupRole, menu, onReply}) {
  const {userId} = useSession();
  const copyMessage = useCopyMessage();
  const openVersePreview = useContext(OpenVersePreviewContext);
  const removal = usePopup();
  const safety = useSafetyActions();

  function copyText(text) {
    copyMessage({
      message: text,
      copiedMessage: translate('chat.actions.copied'),
    });
  }

  /** A screen reader cannot focus the links inside a bubble, which is one button. */
  function listPassageActions(text) {
    const passages = new Set(findReferences(text).map(({osis}) => osis));
    return [...passages].map((osis) => ({
      icon: 'book-open-page-variant-outline',
      label: translate('chat.actions.readPassage', {
        reference: formatReference(osis),
      }),
      onPress: () => openVersePreview({osis, isInSheet: false}),
    }));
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
      ...listPassageActions(message.text),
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
