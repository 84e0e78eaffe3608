import {Page} from '../../components/layout/Page';
import {UnavailableState} from '../../components/states/UnavailableState';
import {FirstPullGate} from '../sync/FirstPullGate';

/** Replaces the page of a request that `isLoading`, is deleted or has not reached this device. */
export function MissingRequestPage({isLoading}) {
  return (
    <Page>
      {!isLoading && (
        <FirstPullGate collection="prayerRequests">
          <UnavailableState testID="prayer.unavailable" />
        </FirstPullGate>
      )}
    </Page>
  );
}
