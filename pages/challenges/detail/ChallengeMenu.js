import {ConfirmationSheet} from '../../../components/popups/ConfirmationSheet';
import {MenuButton} from '../../../components/popups/MenuButton';
import {usePopup} from '../../../components/popups/usePopup';
import {useSnackbar} from '../../../components/popups/useSnackbar';
import {
  useSetEnrollmentStatus,
  useStartChallenge,
} from '../../../data/challenges';
import {translate} from '../../../logic/localization/translate';

/** Renders the header menu that restarts or leaves an enrolled challenge. */
export function ChallengeMenu({challenge}) {
  const {mutate: startChallenge} = useStartChallenge();
  const {mutate: setStatus} = useSetEnrollmentStatus();
  const {showSnackbar} = useSnackbar();
  const confirmation = usePopup();
  const enrollmentId = challenge.enrollment.id;

  function offerUndo() {
    showSnackbar({
      message: translate('challenges.actions.left'),
      actionLabel: translate('common.undo'),
      onAction: () => setStatus({enrollmentId, status: 'active'}),
    });
  }

  function confirmRestart() {
    confirmation.close();
    startChallenge(challenge);
  }

  const actions = [
    {
      label: translate('challenges.actions.restart'),
      subtitle: translate('challenges.actions.restartHint'),
      icon: 'restart',
      onPress: confirmation.open,
      testID: 'challenge.menu.restart',
    },
    challenge.progress.status === 'active' && {
      label: translate('challenges.actions.leave'),
      subtitle: translate('challenges.actions.leaveHint'),
      icon: 'exit-to-app',
      onPress: () =>
        setStatus({enrollmentId, status: 'left'}, {onSuccess: offerUndo}),
      testID: 'challenge.menu.leave',
    },
  ];

  return (
    <>
      <MenuButton
        label={translate('challenges.actions.menu')}
        title={challenge.title}
        actions={actions}
        testID="challenge.menu"
      />
      <ConfirmationSheet
        isOpen={confirmation.isOpen}
        title={translate('challenges.actions.restartTitle')}
        message={translate('challenges.actions.restartMessage', {
          count: challenge.progress.completedCount,
        })}
        confirmLabel={translate('challenges.actions.restartConfirm')}
        onConfirm={confirmRestart}
        onClose={confirmation.close}
        testID="challenge.restartSheet"
      />
    </>
  );
}
