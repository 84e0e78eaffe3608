import {useState} from 'react';
import {ScrollView, StyleSheet} from 'react-native';

import {SearchField} from '../../../components/inputs/SearchField';
import {ListRow} from '../../../components/lists/ListRow';
import {ListSection} from '../../../components/lists/ListSection';
import {EmptyState} from '../../../components/states/EmptyState';
import {translate} from '../../../logic/localization/translate';
import {getBook} from '../../../logic/scripture/books';
import {getChapterCount} from '../../../logic/scripture/chapters';
import {findBooks} from '../../../logic/scripture/findBooks';
import {SPACING} from '../../../styles/metrics';

function listSections({query, currentBookId}) {
  const books = findBooks(query);
  return [
    {
      title: translate('scripture.picker.current'),
      books: query ? [] : [getBook(currentBookId)],
    },
    ...['old', 'new'].map((testament) => ({
      title: translate(`scripture.testaments.${testament}`),
      books: books.filter((book) => book.testament === testament),
    })),
  ].filter((section) => section.books.length > 0);
}

export function BookList({currentBookId, onSelect}) {
  const [query, setQuery] = useState('');
  const sections = listSections({query, currentBookId});

  return (
    <>
      <SearchField
        label={translate('scripture.picker.filter')}
        value={query}
        onChangeText={setQuery}
        style={styles.field}
      />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.sections}>
        {sections.map(({title, books}) => (
          <ListSection key={title} title={title}>
            {books.map(({id, name}) => (
              <ListRow
                key={id}
                title={name}
                aria-label={name}
                subtitle={translate('scripture.picker.chapterCount', {
                  count: getChapterCount(id),
                })}
                onPress={() => onSelect(id)}
              />
            ))}
          </ListSection>
        ))}
        {sections.length === 0 && (
          <EmptyState
            icon="magnify"
            title={translate('scripture.picker.noMatchTitle')}
            message={translate('scripture.picker.noMatchMessage')}
          />
        )}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  field: {marginHorizontal: SPACING.lg, marginVertical: SPACING.sm},
  sections: {gap: SPACING.md, padding: SPACING.lg, paddingTop: 0},
});
