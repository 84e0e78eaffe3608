import {IconButton} from '../../../components/buttons/IconButton';
import {ActionSheet} from '../../../components/popups/ActionSheet';
import {usePopup} from '../../../components/popups/usePopup';
import {useSetMuted} from '../../../data/chat/readMarkers';
import {translate} from '../../../logic/localization/translate';

export function ChatMenu({conversationId, isMuted, action}) {
  const menu = usePopup();
  const {mutate: setMuted} = useSetMuted(conversationId);
  const muteAction = isMuted
    ? {icon: 'bell-outline', label: translate('chat.menu.unmute')}
    : {
        icon: 'bell-off-outline',
        label: translate('chat.menu.mute'),
        subtitle: translate('chat.menu.muteSubtitle'),
      };

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label={translate('chat.menu.open')}
        onPress={() => menu.open()}
      />
      {menu.isOpen && (
        <ActionSheet
          title={translate('chat.menu.open')}
          actions={[{...muteAction, onPress: () => setMuted(!isMuted)}, action]}
          onClose={menu.close}
          testID="chat.menu"
        />
      )}
    </>
  );
}
