import {Page} from '../../../components/layout/Page';
import {OfflineBanner} from '../../../components/states/OfflineBanner';
import {useConnection} from '../../../data/friends';
import {translate} from '../../../logic/localization/translate';
import {MessageButton} from '../../chat/MessageButton';
import {UnblockButton} from '../../friends/UnblockButton';
import {ConnectionFooter} from './ConnectionFooter';
import {ConnectionStatus} from './ConnectionStatus';
import {ProfileActions} from './ProfileActions';
import {ProfileHeader} from './ProfileHeader';

export function OtherProfile({userId, profile, isBlocked}) {
  const connectionQuery = useConnection(userId);
  const isFriend = connectionQuery.data?.state === 'accepted';
  const footer = isBlocked ? (
    <UnblockButton userId={userId} />
  ) : (
    <ConnectionFooter userId={userId} connectionQuery={connectionQuery} />
  );

  return (
    <Page
      footer={isFriend ? <MessageButton friendId={userId} /> : footer}
      testID="profile.page">
      <OfflineBanner message={translate('friends.offlineBanner')} />
      <ProfileHeader userId={userId} profile={profile}>
        <ConnectionStatus
          connection={connectionQuery.data}
          isBlocked={isBlocked}
        />
      </ProfileHeader>
      <ProfileActions userId={userId} isFriend={isFriend} />
    </Page>
  );
}
