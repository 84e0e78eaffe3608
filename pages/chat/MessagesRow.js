import {LinkRow} from '../../components/lists/LinkRow';
import {useConversationSummaries} from '../../data/chat/conversationSummaries';
import {translate} from '../../logic/localization/translate';
import {UnreadBadge} from './UnreadBadge';

/** Opens the direct conversations, and counts the unread messages of those not muted. */
export function MessagesRow() {
  const summaries = useConversationSummaries() ?? [];
  const unreadCount = summaries
    .filter(({peerId, isMuted}) => peerId && !isMuted)
    .reduce((total, summary) => total + summary.unreadCount, 0);

  return (
    <LinkRow
      routeName="Conversations"
      icon="chat-outline"
      title={translate('chat.list.title')}
      indicator={<UnreadBadge unreadCount={unreadCount} />}
      testID="more.messages"
    />
  );
}
