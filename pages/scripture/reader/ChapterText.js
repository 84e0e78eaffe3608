import {useCallback, useMemo} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';

import {buildBlocks} from '../../../logic/scripture/chapterLayout';
import {getEmphasis} from '../../../logic/scripture/reader';
import {applyOpacity} from '../../../styles/colors';
import {getHighlightTint} from '../../../styles/highlightColors';
import {SPACING} from '../../../styles/metrics';
import {TYPOGRAPHY} from '../../../styles/typography';
import {ChapterBlock} from './ChapterBlock';
import {ChapterHeading} from './ChapterHeading';
import {useVerseScroll} from './useVerseScroll';

export function ChapterText({
  bookId,
  chapter,
  verses,
  initialVerse,
  ranges,
  textSizePercent,
  highlightColors,
  selectedVerses,
  onPressVerse,
  onTopVerseChange,
}) {
  const theme = useTheme();
  const textScale = textSizePercent / 100;
  const blocks = useMemo(() => buildBlocks(verses), [verses]);
  const {tintedVerses, dimmedVerses} = useMemo(
    () => getEmphasis(ranges, {bookId, chapter, verseCount: verses.length}),
    [ranges, bookId, chapter, verses],
  );
  const {scrollRef, handleBlockLayout, handleScroll} = useVerseScroll({
    initialVerse,
    // An estimated verse offset can be up to two lines too low.
    topMargin: 2 * TYPOGRAPHY.scripture.lineHeight * textScale,
    onTopVerseChange,
  });

  const getVerseStyle = useCallback(
    (verse) => {
      const {colors} = theme;
      const highlightColor = highlightColors?.[verse];
      return [
        dimmedVerses.includes(verse) && {color: colors.onSurfaceVariant},
        tintedVerses.includes(verse) && {
          backgroundColor: applyOpacity(colors.primary, 0.1),
        },
        selectedVerses.includes(verse) && [
          styles.selectedVerse,
          {
            backgroundColor: applyOpacity(colors.primary, 0.18),
            textDecorationColor: colors.primary,
          },
        ],
        highlightColor && {
          backgroundColor: getHighlightTint(highlightColor, theme),
        },
      ];
    },
    [theme, highlightColors, dimmedVerses, tintedVerses, selectedVerses],
  );

  return (
    <ScrollView
      ref={scrollRef}
      onScroll={handleScroll}
      onScrollEndDrag={handleScroll}
      onMomentumScrollEnd={handleScroll}
      scrollEventThrottle={200}
      contentContainerStyle={styles.content}
      testID="reader.scrollView">
      <ChapterHeading bookId={bookId} chapter={chapter} />
      {blocks.map((block, index) => (
        <View
          key={index}
          onLayout={(event) =>
            handleBlockLayout(block, event.nativeEvent.layout)
          }>
          <ChapterBlock
            bookId={bookId}
            chapter={chapter}
            block={block}
            textScale={textScale}
            getVerseStyle={getVerseStyle}
            onPressVerse={onPressVerse}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: 680,
    alignSelf: 'center',
    paddingHorizontal: SPACING.xxl,
    paddingBottom: SPACING.xxxl,
  },
  selectedVerse: {
    textDecorationLine: 'underline',
    textDecorationStyle: 'dotted',
  },
});
