import {StyleSheet, View} from 'react-native';

import {Chip} from '../../../components/buttons/Chip';
import {SectionHeader} from '../../../components/text/SectionHeader';
import {translate} from '../../../logic/localization/translate';
import {listTestamentBookIds} from '../../../logic/readingPlans/planKinds';
import {getBook} from '../../../logic/scripture/books';
import {SPACING} from '../../../styles/metrics';

/** Renders the books of one testament as a multiple choice. */
export function TestamentBooks({testament, selectedIds, onChange}) {
  const bookIds = listTestamentBookIds(testament);
  const areAllSelected = bookIds.every((id) => selectedIds.includes(id));

  function setSelected(changedIds, isSelected) {
    const otherIds = selectedIds.filter((id) => !changedIds.includes(id));
    onChange(isSelected ? [...otherIds, ...changedIds] : otherIds);
  }

  return (
    <>
      <SectionHeader
        title={translate(`scripture.testaments.${testament}`)}
        actionLabel={translate(
          areAllSelected
            ? 'readingPlans.editor.clear'
            : 'readingPlans.editor.selectAll',
        )}
        onAction={() => setSelected(bookIds, !areAllSelected)}
        testID={`planEditor.bookSheet.${testament}`}
      />
      <View style={styles.books}>
        {bookIds.map((bookId) => {
          const isSelected = selectedIds.includes(bookId);
          return (
            <Chip
              key={bookId}
              role="checkbox"
              aria-checked={isSelected}
              isSelected={isSelected}
              label={getBook(bookId).name}
              onPress={() => setSelected([bookId], !isSelected)}
            />
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  books: {flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm},
});
