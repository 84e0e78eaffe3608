import {useEnrollments} from '../../../data/challenges';
import {useToday} from '../../../data/localTime';
import {useUserField} from '../../../data/users';
import {getProgress} from '../../../logic/challenges/enrollment';
import {useCompleteDay} from '../useCompleteDay';
import {TodayChallenge} from './TodayChallenge';

/** Renders the day's task of each challenge that the member is in. */
export function ChallengesSection() {
  const today = useToday();
  const {data: enrollments = []} = useEnrollments();
  const hidesCompleted = useUserField('hidesCompleted');
  const completeDay = useCompleteDay();

  return enrollments.map((enrollment) => {
    const progress = getProgress(enrollment, today);
    if (!progress.hasTaskToday || (hidesCompleted && progress.isDoneToday)) {
      return null;
    }
    return (
      <TodayChallenge
        key={enrollment.id}
        enrollment={enrollment}
        progress={progress}
        onToggle={() =>
          completeDay({
            enrollmentId: enrollment.id,
            dayIndex: progress.dayIndex,
            date: progress.isDoneToday ? null : today,
            offersUndo: hidesCompleted,
          })
        }
      />
    );
  });
}
