import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useSnackbarOffset} from '../../../components/popups/useSnackbarOffset';
import {Notice} from '../../../components/states/Notice';
import {TextSkeleton} from '../../../components/states/TextSkeleton';
import {useBook} from '../../../data/bible';
import {useChapterHighlights} from '../../../data/highlights';
import {SPACING} from '../../../styles/metrics';
import {BibleErrorState} from '../BibleErrorState';
import {ChapterBar} from './ChapterBar';
import {ChapterText} from './ChapterText';
import {ReaderHeader} from './ReaderHeader';
import {SelectionBar} from './SelectionBar';
import {useReader} from './useReader';

export function ReaderView({osis, savedState, footer}) {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const reader = useReader({osis, savedState});
  const {translation, selectedVerses, textSizePercent, missingMessage} = reader;
  const {bookId, chapter, verse} = reader.position;
  const book = useBook(bookId);
  const {data: highlightColors} = useChapterHighlights({bookId, chapter});
  const [barHeight, setBarHeight] = useState(insets.bottom);
  useSnackbarOffset(barHeight - insets.bottom);
  const pageStyle = {
    backgroundColor: colors.surface,
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View style={[styles.fill, pageStyle]} testID="reader.page">
      <ReaderHeader reader={reader} />
      {missingMessage && (
        <View style={styles.message}>
          <Notice message={missingMessage} />
        </View>
      )}
      <View style={styles.fill}>
        {book.isPending && <TextSkeleton />}
        {book.isError && (
          <View style={styles.message}>
            <BibleErrorState onRetry={book.refetch} />
          </View>
        )}
        {book.isSuccess && (
          // A new key lays the text out again and scrolls back to `verse`.
          <ChapterText
            key={[translation, bookId, chapter, textSizePercent].join()}
            bookId={bookId}
            chapter={chapter}
            verses={book.data[chapter - 1]}
            initialVerse={verse}
            ranges={reader.ranges}
            textSizePercent={textSizePercent}
            highlightColors={highlightColors}
            selectedVerses={selectedVerses}
            onPressVerse={reader.toggleVerse}
            onTopVerseChange={reader.setTopVerse}
          />
        )}
      </View>
      <View onLayout={(event) => setBarHeight(event.nativeEvent.layout.height)}>
        {selectedVerses.length > 0 ? (
          <SelectionBar
            positions={selectedVerses.map((selectedVerse) => ({
              bookId,
              chapter,
              verse: selectedVerse,
            }))}
            highlightColors={highlightColors}
            onClose={reader.clearSelection}
          />
        ) : (
          <ChapterBar
            position={reader.position}
            onOpenChapter={reader.openChapter}
            footer={footer}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  message: {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm},
});
