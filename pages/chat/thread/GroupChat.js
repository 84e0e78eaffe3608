import {useConversation} from '../../../data/chat/conversations';
import {translate} from '../../../logic/localization/translate';
import {useOpenGroupHome} from '../../groups/useOpenGroupHome';
import {ChatLoader} from './ChatLoader';

export function GroupChat({group}) {
  const openGroupHome = useOpenGroupHome();
  const {data: conversation} = useConversation(group.id);

  return (
    <ChatLoader
      conversationId={group.id}
      group={group}
      title={group.name}
      subtitle={
        conversation &&
        translate('chat.memberCount', {
          count: conversation.participantIds.length,
        })
      }
      emptyMessage={translate('chat.emptyGroup')}
      menuAction={{
        icon: 'account-group-outline',
        label: translate('chat.menu.openGroup'),
        onPress: () => openGroupHome(group.id),
      }}
    />
  );
}
