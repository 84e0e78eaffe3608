import {Page} from '../../components/layout/Page';
import {FormHeading} from '../../components/text/FormHeading';
import {useRequestEmailChange} from '../../data/credentials';
import {useSession} from '../../data/session/SessionContext';
import {getReauthenticationErrorReason} from '../../logic/account/authErrors';
import {createEmailChangeSchema} from '../../logic/account/schemas';
import {translate} from '../../logic/localization/translate';
import {AuthFooter} from '../account/AuthFooter';
import {EmailField} from '../account/EmailField';
import {useAuthForm} from '../account/useAuthForm';
import {ChangeResultPage} from './ChangeResultPage';
import {CurrentPasswordField} from './CurrentPasswordField';

export function EmailEditorPage() {
  const {email} = useSession();
  const emailChange = useRequestEmailChange();
  const {control, setFocus, submitForm} = useAuthForm({
    schema: createEmailChangeSchema(email),
    defaultValues: {email: '', password: ''},
    mutation: emailChange,
  });

  if (emailChange.isSuccess) {
    return (
      <ChangeResultPage
        icon="email-check-outline"
        title={translate('account.reset.sentTitle')}
        message={translate('credentials.email.sent', {
          email: emailChange.variables.email,
        })}
      />
    );
  }

  return (
    <Page
      footer={
        <AuthFooter
          mutation={emailChange}
          getErrorReason={getReauthenticationErrorReason}
          label={translate('credentials.email.submit')}
          onPress={submitForm}
        />
      }
      testID="emailEditor.page">
      <FormHeading
        title={translate('credentials.email.title')}
        message={translate('credentials.email.message', {email})}
      />
      <EmailField
        control={control}
        label={translate('credentials.email.newEmail')}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <CurrentPasswordField
        control={control}
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
    </Page>
  );
}
