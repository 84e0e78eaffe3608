import {FormTextField} from '../../components/inputs/FormTextField';
import {Page} from '../../components/layout/Page';
import {FormHeading} from '../../components/text/FormHeading';
import {useChangePassword} from '../../data/credentials';
import {getReauthenticationErrorReason} from '../../logic/account/authErrors';
import {
  MIN_PASSWORD_LENGTH,
  passwordChangeSchema,
} from '../../logic/account/schemas';
import {translate} from '../../logic/localization/translate';
import {AuthFooter} from '../account/AuthFooter';
import {useAuthForm} from '../account/useAuthForm';
import {ChangeResultPage} from './ChangeResultPage';
import {CurrentPasswordField} from './CurrentPasswordField';

const LENGTH_VALUES = {minLength: MIN_PASSWORD_LENGTH};

export function PasswordEditorPage() {
  const passwordChange = useChangePassword();
  const {control, setFocus, submitForm} = useAuthForm({
    schema: passwordChangeSchema,
    defaultValues: {password: '', newPassword: ''},
    mutation: passwordChange,
  });

  if (passwordChange.isSuccess) {
    return (
      <ChangeResultPage
        icon="lock-check-outline"
        title={translate('credentials.password.changedTitle')}
        message={translate('credentials.password.changedMessage')}
      />
    );
  }

  return (
    <Page
      footer={
        <AuthFooter
          mutation={passwordChange}
          getErrorReason={getReauthenticationErrorReason}
          label={translate('credentials.password.submit')}
          onPress={submitForm}
        />
      }
      testID="passwordEditor.page">
      <FormHeading
        title={translate('credentials.password.title')}
        message={translate('credentials.password.message')}
      />
      <CurrentPasswordField
        control={control}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('newPassword')}
      />
      <FormTextField
        control={control}
        name="newPassword"
        label={translate('credentials.password.newPassword')}
        helper={translate('account.signUp.passwordHelper', LENGTH_VALUES)}
        errorValues={LENGTH_VALUES}
        isPassword
        autoComplete="new-password"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
    </Page>
  );
}
