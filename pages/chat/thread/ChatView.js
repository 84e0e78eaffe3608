import {useState} from 'react';

import {Page} from '../../../components/layout/Page';
import {useConversation} from '../../../data/chat/conversations';
import {getReadAt} from '../../../logic/chat/unread';
import {translate} from '../../../logic/localization/translate';
import {Composer} from '../composer/Composer';
import {ChatMenu} from './ChatMenu';
import {MessageThread} from './MessageThread';
import {ThreadPlaceholder} from './ThreadPlaceholder';

/** Renders the chat of `group`, or a direct one when `group` is undefined. */
export function ChatView({
  conversationId,
  group,
  title,
  subtitle,
  emptyMessage,
  menuAction,
  initialDraft,
  marker,
}) {
  const conversation = useConversation(conversationId);
  const [replyToId, setReplyToId] = useState(initialDraft.replyToId);
  const isMuted = marker?.isMuted ?? false;

  return (
    <Page
      title={title}
      subtitle={[subtitle, isMuted && translate('chat.menu.muted')]
        .filter(Boolean)
        .join(' · ')}
      actions={
        <ChatMenu
          conversationId={conversationId}
          isMuted={isMuted}
          action={menuAction}
        />
      }
      isScrollable={false}
      footer={
        <Composer
          conversationId={conversationId}
          initialDraft={initialDraft}
          replyToId={replyToId}
          onReplyChange={setReplyToId}
        />
      }
      testID="chat.page">
      {conversation.data ? (
        <MessageThread
          conversation={conversation.data}
          group={group}
          readAt={getReadAt({marker, group})}
          emptyMessage={emptyMessage}
          onReply={setReplyToId}
        />
      ) : (
        <ThreadPlaceholder query={conversation} />
      )}
    </Page>
  );
}
