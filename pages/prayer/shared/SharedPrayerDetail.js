import {Page} from '../../../components/layout/Page';
import {UnavailableState} from '../../../components/states/UnavailableState';
import {translate} from '../../../logic/localization/translate';
import {FirstPullGate} from '../../sync/FirstPullGate';
import {SharedRequestView} from './SharedRequestView';

/** Renders the item of `requests` that has `ownerId` and `requestId`. `requests` is undefined while it loads. */
export function SharedPrayerDetail({requests, ownerId, requestId}) {
  const request = requests?.find(
    ({id, addedById}) => id === requestId && addedById === ownerId,
  );

  if (request) {
    return <SharedRequestView request={request} />;
  }
  return (
    <Page>
      {requests && (
        <FirstPullGate collection="sharedPrayers">
          <FirstPullGate collection="groupPrayers">
            <UnavailableState
              message={translate('sharedPrayer.unavailable')}
              testID="sharedPrayer.unavailable"
            />
          </FirstPullGate>
        </FirstPullGate>
      )}
    </Page>
  );
}
