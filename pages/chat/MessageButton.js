import {useNavigation} from '@react-navigation/native';
import {getPairId} from '@streamside/functions/domain/friends';

import {Button} from '../../components/buttons/Button';
import {useSession} from '../../data/session/SessionContext';
import {translate} from '../../logic/localization/translate';

export function MessageButton({friendId}) {
  const navigation = useNavigation();
  const conversationId = getPairId(useSession().userId, friendId);

  return (
    <Button
      icon="chat-outline"
      label={translate('chat.messageButton')}
      onPress={() => navigation.navigate('Chat', {conversationId})}
    />
  );
}
