import {useIsFocused, useNavigation} from '@react-navigation/native';

import {Button} from '../../components/buttons/Button';
import {usePopup} from '../../components/popups/usePopup';
import {useOwnProfile} from '../../data/ownProfile';
import {translate} from '../../logic/localization/translate';
import {ConnectSheet} from './ConnectSheet';

/** Opens the request sheet, after the profile editor if the member has no handle. */
export function ConnectButton({userId, isDisabled}) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const hasHandle = Boolean(useOwnProfile().handle);
  const sheet = usePopup();

  function startRequest() {
    sheet.open();
    if (!hasHandle) {
      navigation.navigate('ProfileEditor');
    }
  }

  return (
    <>
      <Button
        icon="account-plus-outline"
        label={translate('friends.connect.action')}
        isDisabled={isDisabled}
        onPress={startRequest}
        testID="profile.connectButton"
      />
      {sheet.isOpen && hasHandle && isFocused && (
        <ConnectSheet userId={userId} onClose={sheet.close} />
      )}
    </>
  );
}
