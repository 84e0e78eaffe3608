import {useEffect} from 'react';

import {translate} from '../../../logic/localization/translate';
import {useServices} from '../../../services/ServicesContext';
import {SignInPage} from '../../account/SignInPage';

export function DeletionSignInPage({navigation}) {
  const {launchLink} = useServices();

  // After Back, a sign-in or sign-up must not lead to the deletion page.
  useEffect(
    () => navigation.addListener('beforeRemove', () => launchLink?.clearPath()),
    [navigation, launchLink],
  );

  return (
    <SignInPage
      navigation={navigation}
      title={translate('ownData.deletion.headline')}
      message={translate('ownData.deletion.signInMessage')}
    />
  );
}
