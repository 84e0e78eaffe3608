import {Button} from '../../../components/buttons/Button';
import {useSnackbar} from '../../../components/popups/useSnackbar';
import {
  useSetEnrollmentStatus,
  useStartChallenge,
} from '../../../data/challenges';
import {useToday} from '../../../data/localTime';
import {translate} from '../../../logic/localization/translate';
import {useServices} from '../../../services/ServicesContext';
import {useCompleteDay} from '../useCompleteDay';

/** Renders the main action for the member's status in `challenge`. */
export function ChallengeFooter({challenge}) {
  const today = useToday();
  const {haptics} = useServices();
  const {showSnackbar} = useSnackbar();
  const {mutate: startChallenge} = useStartChallenge();
  const {mutate: setStatus} = useSetEnrollmentStatus();
  const completeDay = useCompleteDay();
  const {enrollment, progress} = challenge;

  function joinChallenge() {
    startChallenge(challenge, {
      onSuccess: () =>
        showSnackbar({message: translate('challenges.actions.joined')}),
    });
  }

  function toggleToday() {
    haptics.triggerLightImpact();
    completeDay({
      enrollmentId: enrollment.id,
      dayIndex: progress.dayIndex,
      date: progress.isDoneToday ? null : today,
    });
  }

  if (progress?.hasTaskToday) {
    return (
      <Button
        label={translate(
          progress.isDoneToday
            ? 'challenges.actions.undoToday'
            : 'challenges.actions.completeDay',
          {number: progress.dayIndex + 1},
        )}
        icon="check"
        variant={progress.isDoneToday ? 'tonal' : 'primary'}
        onPress={toggleToday}
        testID="challenge.completeButton"
      />
    );
  }
  if (progress?.status === 'left') {
    return (
      <Button
        label={translate('challenges.actions.resume')}
        onPress={() =>
          setStatus({enrollmentId: enrollment.id, status: 'active'})
        }
        testID="challenge.resumeButton"
      />
    );
  }
  return (
    <Button
      label={translate(
        enrollment ? 'challenges.actions.joinAgain' : 'challenges.actions.join',
      )}
      onPress={joinChallenge}
      testID="challenge.joinButton"
    />
  );
}
