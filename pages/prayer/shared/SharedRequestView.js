import {Page} from '../../../components/layout/Page';
import {usePrayingIds} from '../../../data/sharedPrayers';
import {RequestContent} from '../detail/RequestContent';
import {RequestUpdates} from '../detail/RequestUpdates';
import {PrayingList} from './PrayingList';
import {SharedRequestFooter} from './SharedRequestFooter';
import {SharedRequestMenu} from './SharedRequestMenu';

export function SharedRequestView({request}) {
  const prayingIds = usePrayingIds(request);

  return (
    <Page
      actions={<SharedRequestMenu request={request} />}
      footer={
        request.status === 'open' && <SharedRequestFooter request={request} />
      }
      testID="sharedPrayer.page">
      <RequestContent request={request} />
      <RequestUpdates request={request} />
      <PrayingList request={request} prayingIds={prayingIds} />
    </Page>
  );
}
