import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';

import {Page} from '../../components/layout/Page';
import {SectionedList} from '../../components/lists/SectionedList';
import {EmptyState} from '../../components/states/EmptyState';
import {OfflineBanner} from '../../components/states/OfflineBanner';
import {useInboxItems, useMarkInboxRead} from '../../data/inbox';
import {useUserField} from '../../data/users';
import {translate} from '../../logic/localization/translate';
import {FirstPullGate} from '../sync/FirstPullGate';
import {InboxItemRow} from './InboxItemRow';

export function InboxPage() {
  // Items that were new on opening stay under New until the page closes.
  const [initialReadAt] = useState(useUserField('inboxReadAt'));
  const items = useInboxItems(initialReadAt);
  useMarkInboxRead(useIsFocused());

  return (
    <Page
      title={translate('inbox.title')}
      isScrollable={false}
      testID="inbox.page">
      {items && (
        <SectionedList
          sections={[
            {
              title: translate('inbox.new'),
              items: items.filter(({isUnread}) => isUnread),
            },
            {
              title: translate('inbox.earlier'),
              items: items.filter(({isUnread}) => !isUnread),
            },
          ]}
          getKey={({id}) => id}
          renderRow={(item) => <InboxItemRow item={item} />}
          ListHeaderComponent={
            items.length > 0 ? (
              <OfflineBanner message={translate('inbox.offline')} />
            ) : null
          }
          ListEmptyComponent={
            <FirstPullGate
              collection="notifications"
              offlineMessage={translate('inbox.offline')}>
              <EmptyState
                icon="inbox-outline"
                title={translate('inbox.emptyTitle')}
                message={translate('inbox.emptyMessage')}
              />
            </FirstPullGate>
          }
        />
      )}
    </Page>
  );
}
