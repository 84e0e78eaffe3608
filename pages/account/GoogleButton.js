import {Button} from '../../components/buttons/Button';
import {Notice} from '../../components/states/Notice';
import {useGoogleSignIn} from '../../data/account';
import {getGoogleErrorReason} from '../../logic/account/authErrors';
import {translate} from '../../logic/localization/translate';
import {useServices} from '../../services/ServicesContext';
import {AlternativeDivider} from './AlternativeDivider';

/** Renders Google sign-in and its error, on a platform that has a client ID. */
export function GoogleButton({variant, hasDivider = false, testID}) {
  const {googleSignIn} = useServices();
  const {mutate: signInWithGoogle, isPending, error} = useGoogleSignIn();
  if (!googleSignIn.isAvailable) {
    return null;
  }

  return (
    <>
      {hasDivider && <AlternativeDivider />}
      <Button
        label={translate('account.google')}
        icon="google"
        variant={variant}
        isLoading={isPending}
        onPress={() => signInWithGoogle()}
        testID={testID}
      />
      {error && (
        <Notice
          tone="error"
          message={translate(`account.errors.${getGoogleErrorReason(error)}`)}
        />
      )}
    </>
  );
}
