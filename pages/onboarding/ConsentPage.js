import {zodResolver} from '@hookform/resolvers/zod';
import {useRef} from 'react';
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
  const scrollRef = useRef(null);
  // On a small screen, the last check boxes and their errors are below the footer.
  const submitForm = handleSubmit(
    (values) => saveConsent(values),
    () => scrollRef.current.scrollToEnd(),
  );

  return (
    <Page
      leading="none"
      scrollRef={scrollRef}
      contentStyle={styles.content}
      footer={
        <>
          <Button
            label={translate('onboarding.consent.submit')}
            isLoading={isPending}
            onPress={submitForm}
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
