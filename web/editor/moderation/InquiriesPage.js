import {useState} from 'react';

import {ChipGroup} from '../../../components/inputs/ChipGroup';
import {translate} from '../../../logic/localization/translate';
import {InquiryCard} from './InquiryCard';
import {QueuePage} from './QueuePage';

const STATUSES = ['open', 'handled'];

export function InquiriesPage() {
  const [status, setStatus] = useState('open');

  return (
    <QueuePage
      section="Inquiries"
      functionName="listInquiries"
      isIncluded={({isHandled}) => isHandled === (status === 'handled')}
      renderItem={(inquiry) => (
        <InquiryCard key={inquiry.id} inquiry={inquiry} />
      )}
      actions={
        <ChipGroup
          aria-label={translate('editor.list.status')}
          options={STATUSES.map((value) => ({
            value,
            label: translate(`editor.inquiries.${value}`),
          }))}
          value={status}
          onChange={setStatus}
        />
      }
    />
  );
}
