import {MenuButton} from '../../../components/popups/MenuButton';
import {useSetMuted} from '../../../data/chat/readMarkers';
import {translate} from '../../../logic/localization/translate';

export function ChatMenu({conversationId, isMuted, action}) {
  const {mutate: setMuted} = useSetMuted(conversationId);
  const muteAction = isMuted
    ? {icon: 'bell-outline', label: translate('chat.menu.unmute')}
    : {
        icon: 'bell-off-outline',
        label: translate('chat.menu.mute'),
        subtitle: translate('chat.menu.muteSubtitle'),
      };

  return (
    <MenuButton
      icon="dots-horizontal"
      label={translate('chat.menu.open')}
      actions={[{...muteAction, onPress: () => setMuted(!isMuted)}, action]}
      testID="chat.menu"
    />
  );
}
