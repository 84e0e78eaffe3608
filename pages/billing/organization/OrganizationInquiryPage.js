import {Page} from '../../../components/layout/Page';
import {EmptyState} from '../../../components/states/EmptyState';
import {useFunctionMutation} from '../../../data/backend/useFunctionMutation';
import {translate} from '../../../logic/localization/translate';
import {InquiryForm} from './InquiryForm';

export function OrganizationInquiryPage({navigation}) {
  const mutation = useFunctionMutation('submitOrganizationInquiry');

  if (!mutation.isSuccess) {
    return <InquiryForm mutation={mutation} />;
  }
  return (
    <Page title={translate('billing.inquiry.title')}>
      <EmptyState
        icon="email-check-outline"
        title={translate('billing.inquiry.sentTitle')}
        message={translate('billing.inquiry.sentMessage', {
          email: mutation.variables.email,
        })}
        actionLabel={translate('common.done')}
        onAction={navigation.goBack}
      />
    </Page>
  );
}
