import {useNavigation} from '@react-navigation/native';
import {truncateText} from '@streamside/functions/domain/truncateText';
import {StyleSheet} from 'react-native';

import {CheckButton} from '../../../components/buttons/CheckButton';
import {Card} from '../../../components/layout/Card';
import {ListRow} from '../../../components/lists/ListRow';
import {IconTile} from '../../../components/media/IconTile';
import {PendingMarker} from '../../../components/states/PendingMarker';
import {SectionHeader} from '../../../components/text/SectionHeader';
import {useIsEnrollmentAwaitingRetry} from '../../../data/challenges';
import {translate} from '../../../logic/localization/translate';
import {SPACING} from '../../../styles/metrics';
import {ChallengeProgressBar} from '../ChallengeProgressBar';

/** The challenge's page has the whole task. */
const MAX_TASK_EXCERPT_LENGTH = 140;

export function TodayChallenge({enrollment, progress, onToggle}) {
  const navigation = useNavigation();
  const isAwaitingRetry = useIsEnrollmentAwaitingRetry(enrollment.id);
  const {challengeId, title, discipline, tasks} = enrollment;
  const {dayIndex, dayCount, isDoneToday} = progress;
  const number = dayIndex + 1;
  const testID = `today.challenge.${challengeId}`;

  return (
    <>
      <SectionHeader
        title={translate('challenges.today.header', {number, dayCount})}
      />
      <Card style={styles.card}>
        <ListRow
          leading={<IconTile discipline={discipline} />}
          title={truncateText(tasks[dayIndex], MAX_TASK_EXCERPT_LENGTH)}
          hasLinkedTitle
          titleVariant="bodyStrong"
          subtitle={title}
          trailing={
            <CheckButton
              isChecked={isDoneToday}
              label={translate('challenges.today.checkLabel', {title, number})}
              onPress={onToggle}
              testID={`${testID}.checkButton`}
            />
          }
          onPress={() => navigation.navigate('Challenge', {challengeId})}
          testID={testID}>
          {isAwaitingRetry && <PendingMarker />}
        </ListRow>
        <ChallengeProgressBar progress={progress} style={styles.progressBar} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: {paddingHorizontal: 0, paddingTop: SPACING.xs, gap: 0},
  progressBar: {marginHorizontal: SPACING.lg},
});
