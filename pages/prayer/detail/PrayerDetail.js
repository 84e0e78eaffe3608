import {Page} from '../../../components/layout/Page';
import {RequestReminders} from '../../reminders/RequestReminders';
import {RequestSharing} from '../shared/RequestSharing';
import {RequestActions} from './RequestActions';
import {RequestContent} from './RequestContent';
import {RequestFooter} from './RequestFooter';
import {RequestUpdates} from './RequestUpdates';

export function PrayerDetail({request, onDelete}) {
  return (
    <Page
      actions={<RequestActions request={request} onDelete={onDelete} />}
      footer={<RequestFooter request={request} />}
      testID="prayerDetail.page">
      <RequestContent request={request} />
      <RequestSharing request={request} />
      <RequestReminders request={request} />
      <RequestUpdates request={request} />
    </Page>
  );
}
