import {useState} from 'react';
import {StyleSheet} from 'react-native';

import {SearchField} from '../../../components/inputs/SearchField';
import {CardSegment} from '../../../components/lists/CardSegment';
import {ListRow} from '../../../components/lists/ListRow';
import {VirtualList} from '../../../components/lists/VirtualList';
import {EmptyState} from '../../../components/states/EmptyState';
import {usePrayerRequests} from '../../../data/prayerRequests';
import {translate} from '../../../logic/localization/translate';
import {searchRequests} from '../../../logic/prayer/requestLists';
import {SPACING} from '../../../styles/metrics';

function selectOpenRequests(requests) {
  return requests
    .filter(({status}) => status === 'open')
    .sort((first, second) => second.createdAt - first.createdAt);
}

/** Renders the searchable list of open prayer requests, newest first. */
export function RequestPicker({onSelect}) {
  const {data: requests} = usePrayerRequests({select: selectOpenRequests});
  const [query, setQuery] = useState('');
  if (!requests) {
    return null;
  }
  const results = searchRequests(requests, query);

  function renderRequest({item, index}) {
    return (
      <CardSegment isFirst={index === 0} isLast={index === results.length - 1}>
        <ListRow
          title={item.title}
          subtitle={item.requestedForName}
          hasChevron={false}
          onPress={() => onSelect(item)}
        />
      </CardSegment>
    );
  }

  return (
    <>
      <SearchField
        label={translate('reminders.link.search')}
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      <VirtualList
        data={results}
        keyExtractor={(item) => item.id}
        renderItem={renderRequest}
        ItemSeparatorComponent={null}
        ListEmptyComponent={
          <EmptyState
            icon="hands-pray"
            title={translate('reminders.link.emptyTitle')}
            message={translate('reminders.link.emptyMessage')}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: {marginHorizontal: SPACING.lg, marginBottom: SPACING.sm},
});
