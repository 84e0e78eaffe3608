import {StyleSheet} from 'react-native';

import {Card} from '../../../components/layout/Card';
import {translate} from '../../../logic/localization/translate';
import {SPACING} from '../../../styles/metrics';
import {ConversationBadge} from '../../chat/ConversationBadge';
import {GroupTile} from './GroupTile';

export function GroupTiles({group}) {
  const params = {groupId: group.id};

  return (
    <Card style={styles.card}>
      <GroupTile
        icon="chat-outline"
        color="prayer"
        label={translate('chat.title')}
        routeName="Chat"
        params={{conversationId: group.id}}
        badge={<ConversationBadge conversationId={group.id} />}
      />
      <GroupTile
        icon="hands-pray"
        color="journaling"
        label={translate('sharedPrayer.group.title')}
        routeName="GroupPrayers"
        params={params}
      />
      <GroupTile
        icon="folder-outline"
        color="bible"
        label={translate('feed.resources')}
        routeName="Resources"
        params={params}
      />
      <GroupTile
        icon="account-multiple-outline"
        color="serving"
        label={translate('groups.members.title')}
        routeName="GroupMembers"
        params={params}
      />
      {!group.parentId && (
        <GroupTile
          icon="file-tree-outline"
          color="fasting"
          label={translate('groups.subgroups.title')}
          routeName="Subgroups"
          params={params}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: 0,
    columnGap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
});
