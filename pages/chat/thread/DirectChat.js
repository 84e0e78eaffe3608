import {useNavigation} from '@react-navigation/native';

import {Page} from '../../../components/layout/Page';
import {UnavailableState} from '../../../components/states/UnavailableState';
import {useHiddenUserIds} from '../../../data/blocks';
import {useConnection} from '../../../data/friends';
import {useDisplayName} from '../../../data/profiles';
import {translate} from '../../../logic/localization/translate';
import {ChatLoader} from './ChatLoader';

export function DirectChat({conversationId, peerId}) {
  const navigation = useNavigation();
  const name = useDisplayName(peerId);
  const {data: connection} = useConnection(peerId);
  const isHidden = useHiddenUserIds().has(peerId);

  // A block looks the same as an ended friendship, so it is not disclosed.
  if (connection === null || isHidden) {
    return (
      <Page>
        <UnavailableState
          title={translate('chat.unavailable.title')}
          message={translate('chat.unavailable.message')}
        />
      </Page>
    );
  }
  return (
    <ChatLoader
      conversationId={conversationId}
      title={name}
      emptyMessage={translate('chat.emptyDirect')}
      menuAction={{
        icon: 'account-outline',
        label: translate('chat.menu.openProfile'),
        onPress: () => navigation.navigate('Profile', {userId: peerId}),
      }}
    />
  );
}
