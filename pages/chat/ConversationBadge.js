import {useUnreadState} from '../../data/chat/conversationSummaries';
import {UnreadBadge} from './UnreadBadge';

export function ConversationBadge({conversationId}) {
  return <UnreadBadge {...useUnreadState(conversationId)} />;
}
