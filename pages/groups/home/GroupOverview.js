import {StyleSheet, View} from 'react-native';

import {Row} from '../../../components/layout/Row';
import {LandscapeTile} from '../../../components/media/LandscapeTile';
import {OfflineBanner} from '../../../components/states/OfflineBanner';
import {AppText} from '../../../components/text/AppText';
import {useGroup} from '../../../data/groups';
import {describeGroup} from '../../../logic/groups/groupText';
import {translate} from '../../../logic/localization/translate';
import {SPACING} from '../../../styles/metrics';
import {HandoffStatus} from '../handoff/HandoffStatus';
import {FirstInviteNotice} from './FirstInviteNotice';
import {GroupTiles} from './GroupTiles';
import {MemberLimitNotice} from './MemberLimitNotice';

/** Renders the heading, tiles and notices at the top of a group's home. */
export function GroupOverview({group}) {
  const memberCount = useGroup(group.id).data?.memberCount;

  return (
    <View style={styles.overview}>
      <Row>
        <LandscapeTile seed={group.id} />
        <View style={styles.titles}>
          <AppText variant="display" role="heading" style={styles.name}>
            {group.name}
          </AppText>
          <AppText variant="caption" testID="groupHome.caption">
            {describeGroup({...group, memberCount})}
          </AppText>
        </View>
      </Row>
      {!group.parentId && <HandoffStatus group={group} />}
      {Boolean(group.description) && (
        <AppText variant="bodySmall" color="onSurfaceVariant">
          {group.description}
        </AppText>
      )}
      <GroupTiles group={group} />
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
  titles: {flex: 1, gap: 2},
  name: {fontSize: 26, lineHeight: 32},
});
