import {getPeerId} from '@streamside/functions/domain/chat';

import {useSession} from '../../../data/session/SessionContext';
import {GroupGate} from '../../groups/GroupGate';
import {DirectChat} from './DirectChat';
import {GroupChat} from './GroupChat';

export function ChatPage({route}) {
  const {conversationId} = route.params;
  const peerId = getPeerId(conversationId, useSession().userId);

  // The keys reset the draft when a notification changes the route's conversation.
  return peerId ? (
    <DirectChat
      key={conversationId}
      conversationId={conversationId}
      peerId={peerId}
    />
  ) : (
    <GroupGate key={conversationId} groupId={conversationId}>
      {(group) => <GroupChat group={group} />}
    </GroupGate>
  );
}
