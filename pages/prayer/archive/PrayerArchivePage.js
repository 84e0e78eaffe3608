import {useState} from 'react';
import {StyleSheet} from 'react-native';

import {SegmentedControl} from '../../../components/inputs/SegmentedControl';
import {Page} from '../../../components/layout/Page';
import {VirtualList} from '../../../components/lists/VirtualList';
import {useSnackbar} from '../../../components/popups/useSnackbar';
import {
  usePrayerRequests,
  useRecentlyDeletedPrayerRequests,
  useRestorePrayerRequest,
} from '../../../data/prayerRequests';
import {translate} from '../../../logic/localization/translate';
import {listRequestsByStatus} from '../../../logic/prayer/requestLists';
import {SPACING} from '../../../styles/metrics';
import {EmptyListState} from '../EmptyListState';
import {ArchivedRequestRow} from './ArchivedRequestRow';
import {DeletedRequestRow} from './DeletedRequestRow';

const LIST_NAMES = ['archived', 'deleted'];

function selectArchivedRequests(requests) {
  return listRequestsByStatus(requests, 'archived');
}

export function PrayerArchivePage({navigation}) {
  const [listName, setListName] = useState('archived');
  const {data: archivedRequests} = usePrayerRequests({
    select: selectArchivedRequests,
  });
  const {data: deletedRequests} = useRecentlyDeletedPrayerRequests();
  const {mutate: restoreRequest} = useRestorePrayerRequest();
  const {showSnackbar} = useSnackbar();
  const requests = listName === 'archived' ? archivedRequests : deletedRequests;

  function handleRestore(requestId) {
    const message = translate('prayer.archive.restored');
    restoreRequest(requestId, {onSuccess: () => showSnackbar({message})});
  }

  return (
    <Page
      title={translate('prayer.archive.title')}
      isScrollable={false}
      testID="prayerArchive.page">
      <SegmentedControl
        aria-label={translate('prayer.list.tabsLabel')}
        options={LIST_NAMES.map((value) => ({
          value,
          label: translate(`prayer.archive.tabs.${value}`),
        }))}
        value={listName}
        onChange={setListName}
        style={styles.tabs}
        testID="prayerArchive.tabs"
      />
      {requests && (
        <VirtualList
          key={listName}
          data={requests}
          keyExtractor={(request) => request.id}
          renderItem={({item}) =>
            item.deletedAt ? (
              <DeletedRequestRow request={item} onRestore={handleRestore} />
            ) : (
              <ArchivedRequestRow request={item} />
            )
          }
          ListEmptyComponent={
            <EmptyListState
              listName={listName}
              actionLabel={translate('common.goBack')}
              actionVariant="tonal"
              onAction={navigation.goBack}
            />
          }
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  tabs: {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs},
});
