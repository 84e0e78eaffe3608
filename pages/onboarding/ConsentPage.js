import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {StyleSheet} from 'react-native';

import {Button} from '../../components/buttons/Button';
import {Page} from '../../components/layout/Page';
import {FormHeading} from '../../components/text/FormHeading';
import {useSaveConsent} from '../../data/firstRun';
import {useSession} from '../../data/session/SessionContext';
import {DEFAULT_CONSENT_VALUES} from '../../logic/account/consent';
import {consentSchema} from '../../logic/account/schemas';
import {translate} from '../../logic/localization/translate';
import {SPACING} from '../../styles/metrics';
import {ConsentFields} from '../account/ConsentFields';
import {SignOutButton} from '../account/SignOutButton';
import {DeleteAccountButton} from '../ownData/deletion/DeleteAccountButton';

/** Collects consent from a member who did not use the sign-up form. */
export function ConsentPage() {
  const {email} = useSession();
  const {mutate: saveConsent, isPending} = useSaveConsent();
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(consentSchema),
    defaultValues: DEFAULT_CONSENT_VALUES,
  });

  return (
    <Page
      leading="none"
      contentStyle={styles.content}
      footer={
        <>
          <Button
            label={translate('onboarding.consent.submit')}
            isLoading={isPending}
            onPress={handleSubmit((values) => saveConsent(values))}
            testID="consent.submitButton"
          />
          <SignOutButton />
        </>
      }
      testID="consent.page">
      <FormHeading
        title={translate('onboarding.consent.title')}
        message={translate('onboarding.consent.message', {email})}
      />
      <ConsentFields control={control} />
      <DeleteAccountButton />
    </Page>
  );
}

const styles = StyleSheet.create({
  content: {paddingTop: SPACING.xxxl},
});
