import {getCommitId} from '@streamside/functions/domain/prayerCommits';
import {StyleSheet, View} from 'react-native';

import {IconButton} from '../../../components/buttons/IconButton';
import {SearchField} from '../../../components/inputs/SearchField';
import {SegmentedControl} from '../../../components/inputs/SegmentedControl';
import {Page} from '../../../components/layout/Page';
import {usePaging} from '../../../components/lists/usePaging';
import {VirtualList} from '../../../components/lists/VirtualList';
import {OfflineBanner} from '../../../components/states/OfflineBanner';
import {translate} from '../../../logic/localization/translate';
import {SPACING} from '../../../styles/metrics';
import {EmptyListState} from '../EmptyListState';
import {NoOpenRequestsState} from '../NoOpenRequestsState';
import {NoSharedRequestsState} from '../shared/NoSharedRequestsState';
import {SharedRequestCard} from '../shared/SharedRequestCard';
import {AnsweredRow} from './AnsweredRow';
import {GuidedPrayerCard} from './GuidedPrayerCard';
import {RequestRow} from './RequestRow';
import {usePrayerList} from './usePrayerList';

const TABS = ['open', 'shared', 'answered'];

export function PrayPage({navigation}) {
  const {
    requests,
    openCount,
    tab,
    setTab,
    isSearching,
    toggleSearch,
    query,
    setQuery,
  } = usePrayerList();
  const {pagedItems, pagingProps} = usePaging(requests);

  const actions = (
    <>
      <IconButton
        icon={isSearching ? 'close' : 'magnify'}
        label={translate(
          isSearching ? 'prayer.list.closeSearch' : 'common.search',
        )}
        onPress={toggleSearch}
        testID="pray.searchButton"
      />
      <IconButton
        icon="archive-outline"
        label={translate('prayer.archive.title')}
        onPress={() => navigation.navigate('PrayerArchive')}
        testID="pray.archiveButton"
      />
      <IconButton
        icon="plus"
        label={translate('prayer.add')}
        onPress={() => navigation.navigate('PrayerEditor')}
        testID="pray.addButton"
      />
    </>
  );
  const listHeader = (
    <View style={styles.listHeader}>
      <OfflineBanner />
      {!isSearching && openCount > 0 && (
        <GuidedPrayerCard openCount={openCount} />
      )}
      <SegmentedControl
        aria-label={translate('prayer.list.tabsLabel')}
        options={TABS.map((value) => ({
          value,
          label: translate(`prayer.list.tabs.${value}`),
        }))}
        value={tab}
        onChange={setTab}
        testID="pray.tabs"
      />
    </View>
  );

  function renderRequest({item, index}) {
    const testID = `pray.request.${item.id}`;
    if (tab === 'shared') {
      return <SharedRequestCard request={item} testID={testID} />;
    }
    return item.status === 'answered' ? (
      <AnsweredRow
        request={item}
        previousAnsweredAt={requests[index - 1]?.answeredAt}
        testID={testID}
      />
    ) : (
      <RequestRow request={item} testID={testID} />
    );
  }

  function renderEmptyState() {
    if (query.trim()) {
      return <EmptyListState listName="search" />;
    }
    if (tab === 'shared') {
      return <NoSharedRequestsState />;
    }
    if (tab === 'open') {
      return <NoOpenRequestsState />;
    }
    return (
      <EmptyListState
        listName="answered"
        color="accent"
        actionLabel={translate('prayer.empty.answered.action')}
        actionVariant="tonal"
        onAction={() => setTab('open')}
      />
    );
  }

  return (
    <Page
      isTabRoot
      title={translate('prayer.title')}
      isScrollable={false}
      actions={actions}
      testID="pray.page">
      {isSearching && (
        <View style={styles.search}>
          <SearchField
            label={translate('prayer.list.search')}
            value={query}
            onChangeText={setQuery}
            autoFocus
            testID="pray.searchField"
          />
        </View>
      )}
      {requests && (
        <VirtualList
          // A new key resets the scroll offset when the search opens or closes.
          key={isSearching}
          data={pagedItems}
          {...pagingProps}
          keyExtractor={getCommitId}
          getItemType={() => tab}
          renderItem={renderRequest}
          ListHeaderComponent={listHeader}
          ListEmptyComponent={renderEmptyState()}
          testID="pray.list"
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  search: {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs},
  listHeader: {gap: SPACING.md, paddingBottom: SPACING.md},
});
