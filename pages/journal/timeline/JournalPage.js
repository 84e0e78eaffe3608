import {StyleSheet} from 'react-native';

import {FloatingButton} from '../../../components/buttons/FloatingButton';
import {SearchField} from '../../../components/inputs/SearchField';
import {Page} from '../../../components/layout/Page';
import {TimelineRow} from '../../../components/lists/TimelineRow';
import {VirtualList} from '../../../components/lists/VirtualList';
import {translate} from '../../../logic/localization/translate';
import {SPACING} from '../../../styles/metrics';
import {EmptyTimeline} from './EmptyTimeline';
import {EntryCard} from './EntryCard';
import {MonthHeader} from './MonthHeader';
import {TimelineActions} from './TimelineActions';
import {TimelineHeader} from './TimelineHeader';
import {useTimeline} from './useTimeline';

export function JournalPage({navigation}) {
  const timeline = useTimeline();
  const {rows, isSearching} = timeline;

  return (
    <Page
      title={translate('journal.title')}
      isTabRoot
      isScrollable={false}
      actions={<TimelineActions timeline={timeline} />}
      floatingButton={
        !isSearching && (
          <FloatingButton
            label={translate('journal.timeline.write')}
            icon="pencil-outline"
            onPress={() => navigation.navigate('JournalEditor')}
            testID="journal.writeButton"
          />
        )
      }
      testID="journal.page">
      {isSearching && (
        <SearchField
          label={translate('journal.timeline.search')}
          value={timeline.query}
          onChangeText={timeline.setQuery}
          autoFocus
          style={styles.searchField}
          testID="journal.searchField"
        />
      )}
      {rows && (
        <VirtualList
          // Each filter has its own list: it starts at the top, and FlashList
          // throws if its data shrinks while a row's layout event is pending.
          key={timeline.filterKey}
          data={rows}
          {...timeline.pagingProps}
          keyExtractor={(row) => row.key}
          getItemType={(row) => row.type}
          renderItem={({item: row, index}) =>
            row.type === 'month' ? (
              <MonthHeader
                date={row.date}
                hasDeletedLink={index === 0 && timeline.showsDeletedLink}
              />
            ) : (
              <TimelineRow date={row.entry.date}>
                <EntryCard entry={row.entry} />
              </TimelineRow>
            )
          }
          ListHeaderComponent={<TimelineHeader timeline={timeline} />}
          ListEmptyComponent={<EmptyTimeline timeline={timeline} />}
          keyboardDismissMode="on-drag"
          hasFloatingButton
          testID="journal.list"
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  searchField: {marginHorizontal: SPACING.lg, marginBottom: SPACING.xs},
});
