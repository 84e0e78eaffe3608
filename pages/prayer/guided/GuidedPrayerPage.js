import {MINUTE_MS} from '@streamside/functions/domain/durations';
import {useState} from 'react';

import {Page} from '../../../components/layout/Page';
import {usePrayerCommits} from '../../../data/prayerCommits';
import {useGuidedCandidates} from '../../../data/sharedPrayers';
import {selectGuidedRequests} from '../../../logic/prayer/guidedPrayer';
import {useServices} from '../../../services/ServicesContext';
import {NoOpenRequestsState} from '../NoOpenRequestsState';
import {GuidedSession} from './GuidedSession';
import {GuidedSetup} from './GuidedSetup';
import {NightScene} from './NightScene';

export function GuidedPrayerPage() {
  const {clock} = useServices();
  const requests = useGuidedCandidates();
  const {data: commits} = usePrayerCommits();
  // The selection is fixed at the start, because each prayer changes the order.
  const [session, setSession] = useState(null);

  function startSession({requestCount, timerMinutes}) {
    setSession({
      requests: selectGuidedRequests({requests, commits, count: requestCount}),
      endTime:
        timerMinutes > 0 ? clock.getNow() + timerMinutes * MINUTE_MS : null,
    });
  }

  if (!requests || !commits) {
    return <NightScene />;
  }
  if (session) {
    return <GuidedSession {...session} />;
  }
  if (requests.length === 0) {
    return (
      <Page leading="close">
        <NoOpenRequestsState />
      </Page>
    );
  }
  return <GuidedSetup openCount={requests.length} onStart={startSession} />;
}
