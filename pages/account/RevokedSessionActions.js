import {useNavigation} from '@react-navigation/native';

import {Button} from '../../components/buttons/Button';
import {Notice} from '../../components/states/Notice';
import {translate} from '../../logic/localization/translate';
import {GoogleButton} from './GoogleButton';

/** Asks a member whose credentials were revoked to sign in again. */
export function RevokedSessionActions() {
  const navigation = useNavigation();

  return (
    <>
      <Notice
        icon="lock-outline"
        title={translate('account.welcome.revokedTitle')}
        message={translate('account.welcome.revokedMessage')}
      />
      <Button
        label={translate('account.signIn.submit')}
        variant="heroLight"
        onPress={() => navigation.navigate('SignIn')}
        testID="welcome.signInButton"
      />
      <GoogleButton variant="heroOutlined" testID="welcome.googleButton" />
    </>
  );
}
