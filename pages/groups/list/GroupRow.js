import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {ListRow} from '../../../components/lists/ListRow';
import {LandscapeTile} from '../../../components/media/LandscapeTile';
import {describeGroup} from '../../../logic/groups/groupText';
import {translate} from '../../../logic/localization/translate';
import {ConversationBadge} from '../../chat/ConversationBadge';

const TILE_SIZE = 64;
const NESTED_TILE_SIZE = 40;

export function GroupRow({group, isNested = false}) {
  const navigation = useNavigation();

  return (
    <ListRow
      leading={
        <View style={styles.tileColumn}>
          <LandscapeTile
            seed={group.id}
            size={isNested ? NESTED_TILE_SIZE : TILE_SIZE}
          />
        </View>
      }
      title={group.name}
      maxTitleLineCount={3}
      titleVariant={isNested ? 'bodyStrong' : 'subheadline'}
      subtitle={
        isNested ? translate('groups.list.subgroup') : describeGroup(group)
      }
      indicator={<ConversationBadge conversationId={group.id} />}
      onPress={() => navigation.navigate('GroupHome', {groupId: group.id})}
      testID={`groups.row.${group.id}`}
    />
  );
}

const styles = StyleSheet.create({
  tileColumn: {width: TILE_SIZE, alignItems: 'flex-end', paddingVertical: 2},
});
