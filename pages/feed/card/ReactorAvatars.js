import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';

import {AppPressable} from '../../../components/buttons/AppPressable';
import {translate} from '../../../logic/localization/translate';
import {SPACING, TOUCH_TARGET} from '../../../styles/metrics';
import {ProfileAvatar} from '../../profiles/ProfileAvatar';

const MAX_AVATAR_COUNT = 3;

/** Shows the first few people who reacted to `post`, and opens the list of all. */
export function ReactorAvatars({post, reactorIds}) {
  const navigation = useNavigation();

  return (
    <AppPressable
      aria-label={translate('feed.reactions.show')}
      onPress={() =>
        navigation.navigate('PostReactions', {
          groupId: post.groupId,
          postId: post.id,
        })
      }
      style={styles.button}>
      {reactorIds.slice(0, MAX_AVATAR_COUNT).map((userId) => (
        <ProfileAvatar key={userId} userId={userId} size={24} />
      ))}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
    paddingRight: SPACING.sm,
    marginLeft: 'auto',
  },
});
