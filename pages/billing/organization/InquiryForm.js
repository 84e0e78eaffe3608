import {zodResolver} from '@hookform/resolvers/zod';
import {
  MAX_INQUIRY_MESSAGE_LENGTH,
  MAX_INQUIRY_NAME_LENGTH,
  ORGANIZATION_SIZES,
  organizationInquirySchema,
} from '@streamside/functions/domain/organizationInquiries';
import {useState} from 'react';
import {useController, useForm} from 'react-hook-form';
import {StyleSheet} from 'react-native';

import {Button} from '../../../components/buttons/Button';
import {ChipGroup} from '../../../components/inputs/ChipGroup';
import {FormTextField} from '../../../components/inputs/FormTextField';
import {Page} from '../../../components/layout/Page';
import {DiscardGuard} from '../../../components/popups/DiscardGuard';
import {RefusalNotice} from '../../../components/states/RefusalNotice';
import {AppText} from '../../../components/text/AppText';
import {useSession} from '../../../data/session/SessionContext';
import {createRecordId} from '../../../data/sync/recordId';
import {useUserField} from '../../../data/users';
import {translateFieldError} from '../../../logic/forms/translateFieldError';
import {translate} from '../../../logic/localization/translate';
import {SPACING} from '../../../styles/metrics';
import {EmailField} from '../../account/EmailField';

export function InquiryForm({mutation}) {
  const {email} = useSession();
  const contactName = useUserField('displayName');
  const [requestId] = useState(() => createRecordId());
  const {control, formState, handleSubmit, setFocus} = useForm({
    defaultValues: {
      organizationName: '',
      size: null,
      contactName,
      email,
      message: '',
    },
    resolver: zodResolver(organizationInquirySchema),
  });
  const {field: sizeField, fieldState: sizeState} = useController({
    control,
    name: 'size',
  });
  const submitInquiry = handleSubmit((values) =>
    mutation.mutate({...values, requestId}),
  );

  return (
    <Page
      title={translate('billing.inquiry.title')}
      contentStyle={styles.content}
      footer={
        <>
          <RefusalNotice error={mutation.error} feature="billing" />
          <Button
            label={translate('billing.inquiry.send')}
            isLoading={mutation.isPending}
            onPress={submitInquiry}
          />
        </>
      }
      testID="organizationInquiry.page">
      <AppText color="onSurfaceVariant">
        {translate('billing.inquiry.introduction')}
      </AppText>
      <FormTextField
        control={control}
        name="organizationName"
        label={translate('billing.inquiry.organizationName')}
        errorValues={{max: MAX_INQUIRY_NAME_LENGTH}}
        autoCapitalize="words"
        autoComplete="organization"
        returnKeyType="done"
      />
      <ChipGroup
        label={translate('billing.inquiry.size')}
        options={ORGANIZATION_SIZES.map((size) => ({
          value: size,
          label: translate(`billing.inquiry.sizes.${size}`),
        }))}
        value={sizeField.value}
        onChange={sizeField.onChange}
        error={translateFieldError(sizeState)}
      />
      <FormTextField
        control={control}
        name="contactName"
        label={translate('billing.inquiry.contactName')}
        errorValues={{max: MAX_INQUIRY_NAME_LENGTH}}
        autoCapitalize="words"
        autoComplete="name"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('email')}
      />
      <EmailField
        control={control}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('message')}
      />
      <FormTextField
        control={control}
        name="message"
        label={translate('billing.inquiry.message')}
        placeholder={translate('billing.inquiry.messagePlaceholder')}
        errorValues={{max: MAX_INQUIRY_MESSAGE_LENGTH}}
        multiline
      />
      <DiscardGuard hasUnsavedChanges={formState.isDirty} />
    </Page>
  );
}

const styles = StyleSheet.create({
  content: {gap: SPACING.lg},
});
