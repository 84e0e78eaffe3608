import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {IconButton} from '../../../components/buttons/IconButton';
import {Card} from '../../../components/layout/Card';
import {Row} from '../../../components/layout/Row';
import {AppText} from '../../../components/text/AppText';
import {useSession} from '../../../data/session/SessionContext';
import {translate} from '../../../logic/localization/translate';
import {SPACING} from '../../../styles/metrics';
import {PostText} from '../../feed/PostText';
import {useAgeText} from '../../feed/useAgeText';
import {MemberName} from '../../profiles/MemberName';
import {ProfileAvatar} from '../../profiles/ProfileAvatar';
import {ActivitySubject} from '../ActivitySubject';
import {EncourageButton} from '../EncourageButton';
import {ReceivedEncouragements} from './ReceivedEncouragements';

export function FeedCard({item, onMenuPress}) {
  const navigation = useNavigation();
  const age = useAgeText(item.createdAt);
  const {userId} = useSession();
  const {ownerId, activityId} = item;
  const isOwn = ownerId === userId;
  const isHabit = item.kind === 'habit';
  const captionParts = [
    age,
    isOwn &&
      isHabit &&
      translate('activity.habit.shown', {count: item.audienceIds.length}),
  ];

  function openHabit() {
    if (isOwn) {
      navigation.navigate('HabitSharing', {habitId: item.habitId});
    } else {
      navigation.navigate('SharedHabit', {ownerId, activityId});
    }
  }

  return (
    <Card style={styles.card} testID={`activity.item.${activityId}`}>
      <Row gap={SPACING.sm}>
        <ProfileAvatar userId={ownerId} size={40} />
        <View style={styles.byline}>
          <MemberName userId={ownerId} />
          <AppText variant="caption">
            {captionParts.filter(Boolean).join(' · ')}
          </AppText>
        </View>
        <IconButton
          icon="dots-horizontal"
          label={translate('activity.menu')}
          color="onSurfaceVariant"
          onPress={() => onMenuPress(item)}
          style={styles.menuButton}
        />
      </Row>
      <ActivitySubject
        activity={item}
        onPress={isHabit ? openHabit : undefined}
      />
      {Boolean(item.text) && <PostText text={item.text} />}
      {/* The key drops the state of a recycled row. */}
      {isOwn ? (
        <ReceivedEncouragements
          key={item.id}
          item={item}
          style={styles.action}
        />
      ) : (
        <EncourageButton
          key={item.id}
          ownerId={ownerId}
          activityId={activityId}
          sentPhrase={item.phrasesByUserId?.[userId]}
          variant="tonal"
          isCompact
          style={styles.action}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.md},
  byline: {flex: 1},
  menuButton: {marginRight: -SPACING.sm},
  action: {alignSelf: 'flex-start'},
});
