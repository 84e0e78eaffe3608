import {Card} from '../../../components/layout/Card';
import {Notice} from '../../../components/states/Notice';
import {PendingMarker} from '../../../components/states/PendingMarker';
import {AppText} from '../../../components/text/AppText';
import {LinkedText} from '../../../components/text/LinkedText';
import {useIsEnrollmentAwaitingRetry} from '../../../data/challenges';
import {useToday} from '../../../data/localTime';
import {addDays} from '../../../logic/calendar/dates';
import {translate} from '../../../logic/localization/translate';
import {ChallengeProgressBar} from '../ChallengeProgressBar';
import {formatProgress} from '../challengeText';
import {useCompleteDay} from '../useCompleteDay';

/** Renders the day's task and the progress, and a notice after a missed day. */
export function ProgressCard({enrollment, progress}) {
  const today = useToday();
  const completeDay = useCompleteDay();
  const isAwaitingRetry = useIsEnrollmentAwaitingRetry(enrollment.id);
  const {dayIndex} = progress;
  const number = dayIndex + 1;

  return (
    <>
      <Card testID="challenge.progress">
        {progress.hasTaskToday && (
          <>
            <AppText variant="overline" color="primary">
              {translate('challenges.detail.today', {number})}
            </AppText>
            <LinkedText variant="title">
              {enrollment.tasks[dayIndex]}
            </LinkedText>
          </>
        )}
        <AppText variant="caption">{formatProgress(progress)}</AppText>
        <ChallengeProgressBar progress={progress} />
        {isAwaitingRetry && <PendingMarker />}
      </Card>
      {progress.hasMissedYesterday && (
        <Notice
          message={translate('challenges.detail.waiting', {number})}
          actionLabel={translate('challenges.detail.doneYesterday')}
          onAction={() =>
            completeDay({
              enrollmentId: enrollment.id,
              dayIndex,
              date: addDays(today, -1),
              offersUndo: true,
            })
          }
          testID="challenge.missedDayNotice"
        />
      )}
    </>
  );
}
