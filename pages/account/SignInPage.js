import {StyleSheet} from 'react-native';

import {Button} from '../../components/buttons/Button';
import {FormTextField} from '../../components/inputs/FormTextField';
import {Page} from '../../components/layout/Page';
import {FormHeading} from '../../components/text/FormHeading';
import {useSignIn} from '../../data/account';
import {signInSchema} from '../../logic/account/schemas';
import {translate} from '../../logic/localization/translate';
import {SPACING} from '../../styles/metrics';
import {AuthFooter} from './AuthFooter';
import {EmailField} from './EmailField';
import {GoogleButton} from './GoogleButton';
import {useAuthForm} from './useAuthForm';

export function SignInPage({
  navigation,
  title = translate('account.signIn.title'),
  message = translate('account.signIn.message'),
}) {
  const signIn = useSignIn();
  const {control, getValues, setFocus, submitForm} = useAuthForm({
    schema: signInSchema,
    defaultValues: {email: '', password: ''},
    mutation: signIn,
  });

  return (
    <Page
      leading={navigation.canGoBack() ? 'back' : 'none'}
      footer={
        <AuthFooter
          mutation={signIn}
          label={translate('account.signIn.submit')}
          onPress={submitForm}
          testID="signIn.submitButton"
        />
      }
      testID="signIn.page">
      <FormHeading title={title} message={message} />
      <EmailField
        control={control}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
        testID="signIn.email"
      />
      <FormTextField
        control={control}
        name="password"
        label={translate('account.password')}
        isPassword
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={submitForm}
        testID="signIn.password"
      />
      <Button
        label={translate('account.signIn.forgotPassword')}
        variant="text"
        isCompact
        onPress={() =>
          navigation.navigate('PasswordReset', {email: getValues('email')})
        }
        style={styles.resetButton}
        testID="signIn.resetButton"
      />
      <GoogleButton
        variant="outlined"
        hasDivider
        testID="signIn.googleButton"
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  resetButton: {
    alignSelf: 'flex-end',
    marginTop: -SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
});
