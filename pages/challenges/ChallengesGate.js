import {translate} from '../../logic/localization/translate';
import {FirstPullGate} from '../sync/FirstPullGate';

/** Renders `children` once the challenges and the member's enrollments are on this device. */
export function ChallengesGate({children}) {
  const messages = {
    offlineMessage: translate('challenges.offline'),
    errorMessage: translate('challenges.error'),
  };

  return (
    <FirstPullGate collection="challenges" {...messages}>
      <FirstPullGate collection="challengeEnrollments" {...messages}>
        {children}
      </FirstPullGate>
    </FirstPullGate>
  );
}
