import {useNavigation} from '@react-navigation/native';

import {Page} from '../../../components/layout/Page';
import {ListCard} from '../../../components/lists/ListCard';
import {ListRow} from '../../../components/lists/ListRow';
import {ListSection} from '../../../components/lists/ListSection';
import {LandscapeTile} from '../../../components/media/LandscapeTile';
import {usePopup} from '../../../components/popups/usePopup';
import {OfflineBanner} from '../../../components/states/OfflineBanner';
import {translate} from '../../../logic/localization/translate';
import {GroupReportsRow} from '../../reports/GroupReportsRow';
import {LeaveGroupSheet} from '../LeaveGroupSheet';
import {HostingSection} from './HostingSection';
import {InviteSection} from './InviteSection';

export function GroupSettings({group}) {
  const navigation = useNavigation();
  const leavePopup = usePopup();
  const openPage = (routeName) =>
    navigation.navigate(routeName, {groupId: group.id});

  return (
    <Page
      title={translate('groups.settings.title')}
      testID="groupSettings.page">
      <OfflineBanner message={translate('groups.settings.offline')} />
      <ListCard>
        <ListRow
          leading={<LandscapeTile seed={group.id} size={56} />}
          title={group.name}
          subtitle={translate('groups.settings.edit')}
          onPress={() => openPage('GroupEditor')}
        />
      </ListCard>
      <ListSection title={translate('groups.settings.people')}>
        <ListRow
          icon="account-multiple-outline"
          title={translate('groups.settings.members')}
          onPress={() => openPage('GroupMembers')}
        />
        <GroupReportsRow groupId={group.id} />
        <ListRow
          icon="account-cancel-outline"
          title={translate('groups.bans.title')}
          onPress={() => openPage('GroupBans')}
        />
      </ListSection>
      <InviteSection group={group} />
      {group.role === 'host' ? (
        <HostingSection group={group} />
      ) : (
        <ListCard>
          <ListRow
            icon="logout"
            title={translate('groups.settings.leave')}
            isDestructive
            hasChevron={false}
            onPress={() => leavePopup.open()}
          />
        </ListCard>
      )}
      {leavePopup.isOpen && (
        <LeaveGroupSheet group={group} onClose={leavePopup.close} />
      )}
    </Page>
  );
}
