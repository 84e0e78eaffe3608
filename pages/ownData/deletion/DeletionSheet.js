import {Sheet} from '../../../components/popups/Sheet';
import {AppText} from '../../../components/text/AppText';
import {
  useDeleteAccountWithGoogle,
  useDeleteAccountWithPassword,
} from '../../../data/accountDeletion';
import {useSignInMethods} from '../../../data/credentials';
import {useSession} from '../../../data/session/SessionContext';
import {
  getGoogleErrorReason,
  getReauthenticationErrorReason,
} from '../../../logic/account/authErrors';
import {reauthenticationSchema} from '../../../logic/account/schemas';
import {translate} from '../../../logic/localization/translate';
import {useServices} from '../../../services/ServicesContext';
import {AuthFooter} from '../../account/AuthFooter';
import {useAuthForm} from '../../account/useAuthForm';
import {CurrentPasswordField} from '../../credentials/CurrentPasswordField';

/** Signs the member in again and deletes the account. Mount it only while open. */
export function DeletionSheet({onClose}) {
  const {googleSignIn} = useServices();
  const {email} = useSession();
  const {hasPassword, hasGoogle} = useSignInMethods();
  const passwordDeletion = useDeleteAccountWithPassword();
  const googleDeletion = useDeleteAccountWithGoogle();
  const {control, submitForm} = useAuthForm({
    schema: reauthenticationSchema,
    defaultValues: {password: ''},
    mutation: passwordDeletion,
  });
  const isPending = passwordDeletion.isPending || googleDeletion.isPending;

  // Closing the sheet would not cancel a request that was sent.
  function closeWhenIdle() {
    if (!isPending) {
      onClose();
    }
  }

  return (
    <Sheet
      title={translate('ownData.deletion.confirm.title')}
      onClose={closeWhenIdle}
      // One button leaves room for the field above a small phone's keyboard.
      footer={
        hasPassword && (
          <AuthFooter
            mutation={passwordDeletion}
            getErrorReason={getReauthenticationErrorReason}
            label={translate('ownData.deletion.confirm.submit')}
            variant="destructive"
            onPress={submitForm}
          />
        )
      }
      testID="deleteAccount.sheet">
      <AppText color="onSurfaceVariant">
        {translate('ownData.deletion.confirm.message', {email})}
      </AppText>
      {hasPassword && (
        <CurrentPasswordField control={control} enterKeyHint="done" />
      )}
      {hasGoogle && googleSignIn.isAvailable && (
        <AuthFooter
          mutation={googleDeletion}
          getErrorReason={getGoogleErrorReason}
          label={translate('ownData.deletion.confirm.google')}
          variant={hasPassword ? 'destructiveText' : 'destructive'}
          onPress={() => googleDeletion.mutate()}
        />
      )}
    </Sheet>
  );
}
