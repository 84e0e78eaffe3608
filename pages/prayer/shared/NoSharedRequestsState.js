import {useNavigation} from '@react-navigation/native';

import {EmptyState} from '../../../components/states/EmptyState';
import {translate} from '../../../logic/localization/translate';
import {FirstPullGate} from '../../sync/FirstPullGate';

export function NoSharedRequestsState() {
  const navigation = useNavigation();
  const offlineMessage = translate('sharedPrayer.offline');

  return (
    <FirstPullGate collection="sharedPrayers" offlineMessage={offlineMessage}>
      <FirstPullGate collection="groupPrayers" offlineMessage={offlineMessage}>
        <EmptyState
          icon="account-heart-outline"
          title={translate('sharedPrayer.empty.title')}
          message={translate('sharedPrayer.empty.message')}
          actionLabel={translate('sharedPrayer.empty.action')}
          actionVariant="tonal"
          onAction={() =>
            navigation.navigate('GroupsTab', {screen: 'Groups', pop: true})
          }
          testID="prayer.empty.shared"
        />
      </FirstPullGate>
    </FirstPullGate>
  );
}
