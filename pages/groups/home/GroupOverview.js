import {StyleSheet, View} from 'react-native';

import {OfflineBanner} from '../../../components/states/OfflineBanner';
import {useGroup} from '../../../data/groups';
import {translate} from '../../../logic/localization/translate';
import {SPACING} from '../../../styles/metrics';
import {HandoffStatus} from '../handoff/HandoffStatus';
import {FirstInviteNotice} from './FirstInviteNotice';
import {GroupDescription} from './GroupDescription';
import {GroupHeading} from './GroupHeading';
import {GroupTiles} from './GroupTiles';
import {MemberLimitNotice} from './MemberLimitNotice';

/** Renders the heading, tiles and notices at the top of a group's home. */
export function GroupOverview({group}) {
  const memberCount = useGroup(group.id).data?.memberCount;

  return (
    <View style={styles.overview}>
      <GroupHeading group={group} memberCount={memberCount} />
      {Boolean(group.description) && (
        <GroupDescription description={group.description} />
      )}
      <GroupTiles group={group} />
      {!group.parentId && <HandoffStatus group={group} />}
      <OfflineBanner message={translate('groups.offline')} />
      {group.role === 'host' && memberCount > 0 && (
        <MemberLimitNotice memberCount={memberCount} />
      )}
      {memberCount === 1 && <FirstInviteNotice group={group} />}
    </View>
  );
}

const styles = StyleSheet.create({
  overview: {gap: SPACING.md},
});
