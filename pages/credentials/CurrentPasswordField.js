import {StyleSheet} from 'react-native';

import {Button} from '../../components/buttons/Button';
import {FormTextField} from '../../components/inputs/FormTextField';
import {Notice} from '../../components/states/Notice';
import {useRequestPasswordReset} from '../../data/account';
import {useSession} from '../../data/session/SessionContext';
import {getAuthErrorReason} from '../../logic/account/authErrors';
import {translate} from '../../logic/localization/translate';
import {SPACING} from '../../styles/metrics';

/** Renders the form field `password`, and a reset link for a member who has forgotten it. */
export function CurrentPasswordField(fieldProps) {
  const {email} = useSession();
  const {
    mutate: requestReset,
    error,
    isPending,
    isSuccess,
  } = useRequestPasswordReset();

  return (
    <>
      <FormTextField
        name="password"
        label={translate('credentials.currentPassword')}
        isPassword
        autoComplete="current-password"
        {...fieldProps}
      />
      {isSuccess ? (
        <Notice
          tone="info"
          icon="email-check-outline"
          message={translate('credentials.resetSent', {email})}
        />
      ) : (
        <Button
          label={translate('account.signIn.forgotPassword')}
          variant="text"
          isCompact
          isLoading={isPending}
          onPress={() => requestReset({email})}
          style={styles.resetButton}
        />
      )}
      {error && (
        <Notice
          tone="error"
          message={translate(`account.errors.${getAuthErrorReason(error)}`)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  resetButton: {
    alignSelf: 'flex-end',
    marginVertical: -SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
});
