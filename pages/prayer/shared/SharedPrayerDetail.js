import {useNavigation} from '@react-navigation/native';

import {Page} from '../../../components/layout/Page';
import {useSnackbar} from '../../../components/popups/useSnackbar';
import {UnavailableState} from '../../../components/states/UnavailableState';
import {useRemoveGroupPrayer} from '../../../data/sharedPrayers';
import {translate} from '../../../logic/localization/translate';
import {FirstPullGate} from '../../sync/FirstPullGate';
import {SharedRequestView} from './SharedRequestView';

/** Renders the item of `requests` that has `ownerId` and `requestId`. `requests` is undefined while it loads. */
export function SharedPrayerDetail({requests, ownerId, requestId}) {
  const navigation = useNavigation();
  const {showSnackbar} = useSnackbar();
  // Held here, because the copy can leave the device before the call returns.
  const removal = useRemoveGroupPrayer();
  const request = requests?.find(
    ({id, addedById}) => id === requestId && addedById === ownerId,
  );

  function removeFromGroup({id: groupId, name}) {
    removal.mutate(
      {groupId, ownerId, requestId},
      {
        onSuccess() {
          navigation.goBack();
          showSnackbar({
            message: translate('sharedPrayer.removal.done', {name}),
          });
        },
      },
    );
  }

  if (request) {
    return (
      <SharedRequestView
        request={request}
        removal={removal}
        onRemove={removeFromGroup}
      />
    );
  }
  const isExiting = removal.isPending || removal.isSuccess;
  return (
    <Page>
      {requests && !isExiting && (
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
