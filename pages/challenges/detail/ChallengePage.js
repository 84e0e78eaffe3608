import {Page} from '../../../components/layout/Page';
import {useChallenge} from '../../../data/challenges';
import {useFirstPullStatus} from '../../../data/sync/syncHooks';
import {translate} from '../../../logic/localization/translate';
import {MissingChallengePage} from '../MissingChallengePage';
import {ChallengeContent} from './ChallengeContent';
import {ChallengeFooter} from './ChallengeFooter';
import {ChallengeMenu} from './ChallengeMenu';

export function ChallengePage({route}) {
  const challenge = useChallenge(route.params.challengeId);
  const pullStatus = useFirstPullStatus('challengeEnrollments');

  if (challenge === undefined) {
    return <Page />;
  }
  // Joining before the first pull could overwrite an attempt made on another device.
  if (!challenge || (!challenge.enrollment && pullStatus !== 'complete')) {
    return <MissingChallengePage />;
  }

  return (
    <Page
      title={translate('challenges.detail.title')}
      actions={challenge.enrollment && <ChallengeMenu challenge={challenge} />}
      footer={<ChallengeFooter challenge={challenge} />}
      isBodyFocusable
      testID="challenge.page">
      <ChallengeContent challenge={challenge} />
    </Page>
  );
}
