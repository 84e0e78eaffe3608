import {useNavigation} from '@react-navigation/native';
import {memo, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {ChipGroup} from '../../../components/inputs/ChipGroup';
import {VirtualList} from '../../../components/lists/VirtualList';
import {translate} from '../../../logic/localization/translate';
import {serializePosition} from '../../../logic/scripture/osis';
import {SPACING} from '../../../styles/metrics';
import {ReferenceResult} from './ReferenceResult';
import {useBibleSearch} from './useBibleSearch';
import {VerseResult} from './VerseResult';
import {WordSearchStatus} from './WordSearchStatus';

const TESTAMENT_FILTERS = ['all', 'old', 'new'];

export const SearchResults = memo(function SearchResultsContent({query}) {
  const navigation = useNavigation();
  const [testament, setTestament] = useState('all');
  const search = useBibleSearch({query, testament});

  function openPassage(osis) {
    navigation.push('Reader', {osis});
  }

  // The key resets the scroll offset for each query.
  return (
    <VirtualList
      key={query}
      data={search.matches?.verses ?? []}
      keyExtractor={serializePosition}
      renderItem={({item}) => (
        <VerseResult verse={item} query={query} onOpen={openPassage} />
      )}
      onEndReached={search.loadNextPage}
      ListHeaderComponent={
        <View style={styles.header}>
          {search.references.map((osis) => (
            <ReferenceResult key={osis} osis={osis} onOpen={openPassage} />
          ))}
          {search.isWordSearch && (
            <>
              <ChipGroup
                aria-label={translate('scripture.search.testament')}
                options={TESTAMENT_FILTERS.map((value) => ({
                  value,
                  label: translate(`scripture.testaments.${value}`),
                }))}
                value={testament}
                onChange={setTestament}
                isScrollable
              />
              <WordSearchStatus search={search} />
            </>
          )}
        </View>
      }
    />
  );
});

const styles = StyleSheet.create({
  header: {gap: SPACING.sm, paddingBottom: SPACING.md},
});
