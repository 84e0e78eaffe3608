import {Button} from '../../components/buttons/Button';
import {Page} from '../../components/layout/Page';
import {EmptyState} from '../../components/states/EmptyState';
import {FormHeading} from '../../components/text/FormHeading';
import {useRequestPasswordReset} from '../../data/account';
import {passwordResetSchema} from '../../logic/account/schemas';
import {translate} from '../../logic/localization/translate';
import {AuthFooter} from './AuthFooter';
import {EmailField} from './EmailField';
import {useAuthForm} from './useAuthForm';

export function PasswordResetPage({navigation, route}) {
  const resetRequest = useRequestPasswordReset();
  const {control, submitForm} = useAuthForm({
    schema: passwordResetSchema,
    defaultValues: {email: route.params?.email ?? ''},
    mutation: resetRequest,
  });

  if (resetRequest.isSuccess) {
    return (
      <Page testID="passwordReset.page">
        <EmptyState
          icon="email-check-outline"
          title={translate('account.reset.sentTitle')}
          message={translate('account.reset.sentMessage', {
            email: resetRequest.variables.email,
          })}
          actionLabel={translate('account.reset.backToSignIn')}
          onAction={() => navigation.popTo('SignIn')}
        />
        <Button
          label={translate('account.reset.changeEmail')}
          variant="text"
          onPress={() => resetRequest.reset()}
        />
      </Page>
    );
  }

  return (
    <Page
      footer={
        <AuthFooter
          mutation={resetRequest}
          label={translate('account.reset.submit')}
          onPress={submitForm}
          testID="passwordReset.submitButton"
        />
      }
      testID="passwordReset.page">
      <FormHeading
        title={translate('account.reset.title')}
        message={translate('account.reset.message')}
      />
      <EmailField
        control={control}
        enterKeyHint="send"
        onSubmitEditing={submitForm}
        testID="passwordReset.email"
      />
    </Page>
  );
}
