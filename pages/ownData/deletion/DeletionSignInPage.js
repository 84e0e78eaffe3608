import {translate} from '../../../logic/localization/translate';
import {SignInPage} from '../../account/SignInPage';

export function DeletionSignInPage({navigation}) {
  return (
    <SignInPage
      navigation={navigation}
      title={translate('ownData.deletion.headline')}
      message={translate('ownData.deletion.signInMessage')}
    />
  );
}
