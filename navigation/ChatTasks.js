import {useNavigation} from '@react-navigation/native';
import {AppState} from 'react-native';

import {useConversationSync} from '../data/chat/useConversationSync';
import {useOutboxSender} from '../data/chat/useOutboxSender';

/** Runs the parts of chat that continue on every screen. Render it beside the root navigator. */
export function ChatTasks() {
  const rootNavigation = useNavigation();

  useOutboxSender();
  useConversationSync(() => {
    const route = rootNavigation.getCurrentRoute();
    const isVisible =
      route?.name === 'Chat' && AppState.currentState !== 'background';
    return isVisible ? route.params.conversationId : null;
  });
  return null;
}
