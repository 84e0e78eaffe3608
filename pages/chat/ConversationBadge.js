import {useUnreadState} from '../../data/chat/conversationSummaries';
import {UnreadBadge} from './UnreadBadge';

export function ConversationBadge({conversationId, style}) {
  return <UnreadBadge {...useUnreadState(conversationId)} style={style} />;
}
