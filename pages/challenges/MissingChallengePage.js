import {Page} from '../../components/layout/Page';
import {UnavailableState} from '../../components/states/UnavailableState';
import {ChallengesGate} from './ChallengesGate';

export function MissingChallengePage() {
  return (
    <Page>
      <ChallengesGate>
        <UnavailableState />
      </ChallengesGate>
    </Page>
  );
}
