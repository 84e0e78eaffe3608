import {useRef} from 'react';
import {Keyboard} from 'react-native';

import {FormTextField} from '../../components/inputs/FormTextField';
import {Page} from '../../components/layout/Page';
import {FormHeading} from '../../components/text/FormHeading';
import {useSignUp} from '../../data/account';
import {DEFAULT_CONSENT_VALUES} from '../../logic/account/consent';
import {MIN_PASSWORD_LENGTH, signUpSchema} from '../../logic/account/schemas';
import {translate} from '../../logic/localization/translate';
import {AuthFooter} from './AuthFooter';
import {ConsentFields} from './ConsentFields';
import {EmailField} from './EmailField';
import {useAuthForm} from './useAuthForm';

export function SignUpPage() {
  const signUp = useSignUp();
  const {control, setFocus, submitForm} = useAuthForm({
    schema: signUpSchema,
    defaultValues: {email: '', password: '', ...DEFAULT_CONSENT_VALUES},
    mutation: signUp,
    onInvalid: revealConsentErrors,
  });
  const scrollRef = useRef(null);

  // An invalid text field takes focus; the check boxes can be under the keyboard.
  function revealConsentErrors(errors) {
    if (!errors.email && !errors.password) {
      Keyboard.dismiss();
      scrollRef.current.scrollToEnd();
    }
  }

  return (
    <Page
      scrollRef={scrollRef}
      footer={
        <AuthFooter
          mutation={signUp}
          label={translate('account.signUp.submit')}
          onPress={submitForm}
          testID="signUp.submitButton"
        />
      }
      testID="signUp.page">
      <FormHeading
        title={translate('account.signUp.title')}
        message={translate('account.signUp.message')}
      />
      <EmailField
        control={control}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
        testID="signUp.email"
      />
      <FormTextField
        control={control}
        name="password"
        label={translate('account.password')}
        helper={translate('account.signUp.passwordHelper', {
          minLength: MIN_PASSWORD_LENGTH,
        })}
        errorValues={{minLength: MIN_PASSWORD_LENGTH}}
        isPassword
        autoComplete="new-password"
        enterKeyHint="done"
        testID="signUp.password"
      />
      <ConsentFields control={control} />
    </Page>
  );
}
