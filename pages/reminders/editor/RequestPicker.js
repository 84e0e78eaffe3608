import {useState} from 'react';
import {StyleSheet} from 'react-native';

import {SearchField} from '../../../components/inputs/SearchField';
import {ListRow} from '../../../components/lists/ListRow';
import {SectionedList} from '../../../components/lists/SectionedList';
import {EmptyState} from '../../../components/states/EmptyState';
import {usePrayerRequests} from '../../../data/prayerRequests';
import {translate} from '../../../logic/localization/translate';
import {
  listRequestsByStatus,
  searchRequests,
} from '../../../logic/prayer/requestLists';
import {SPACING} from '../../../styles/metrics';

function selectOpenRequests(requests) {
  return listRequestsByStatus(requests, 'open');
}

/** Renders the searchable list of open prayer requests, newest first. */
export function RequestPicker({onSelect}) {
  const {data: requests} = usePrayerRequests({select: selectOpenRequests});
  const [query, setQuery] = useState('');
  if (!requests) {
    return null;
  }

  return (
    <>
      <SearchField
        label={translate('reminders.link.search')}
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      <SectionedList
        sections={[{items: searchRequests(requests, query)}]}
        getKey={({id}) => id}
        renderRow={(request) => (
          <ListRow
            title={request.title}
            subtitle={request.requestedForName}
            hasChevron={false}
            onPress={() => onSelect(request)}
          />
        )}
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
