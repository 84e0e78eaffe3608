import {useSyncRange} from '../data/chat/conversations';
import {useConversationSync} from '../data/chat/useConversationSync';
import {useOutboxSender} from '../data/chat/useOutboxSender';

/**
 * Runs the parts of chat that continue on every screen. Render it after the
 * navigator: an open chat must mark a message read before it can be announced.
 */
export function ChatTasks() {
  useOutboxSender();
  useConversationSync({range: useSyncRange()});
  return null;
}
