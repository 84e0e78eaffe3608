import {Fragment, memo} from 'react';
import {StyleSheet, Text} from 'react-native';

import {AppText} from '../../../components/text/AppText';
import {describeOmission} from '../../../logic/scripture/passages';
import {FONT_FAMILIES} from '../../../styles/fonts';
import {SPACING} from '../../../styles/metrics';
import {TYPOGRAPHY} from '../../../styles/typography';
import {VerseNumber} from '../VerseNumber';

function scaleFont({fontSize, lineHeight}, textScale) {
  return {fontSize: fontSize * textScale, lineHeight: lineHeight * textScale};
}

function renderSegment({text, span}) {
  return span ? (
    <Text key={span.startIndex} style={styles.italic}>
      {text}
    </Text>
  ) : (
    text
  );
}

/** Renders a paragraph, a line of poetry or the note on an omitted verse. */
export const ChapterBlock = memo(function ChapterBlockContent({
  bookId,
  chapter,
  block: {kind, heading, runs},
  textScale,
  getVerseStyle,
  onPressVerse,
}) {
  const noteStyle = [
    styles.note,
    styles.italic,
    scaleFont(TYPOGRAPHY.writing, textScale),
  ];

  if (kind === 'omission') {
    const [{verse}] = runs;
    return (
      <AppText color="onSurfaceVariant" style={noteStyle}>
        <VerseNumber verse={verse} />
        {describeOmission({bookId, chapter, verse})}
      </AppText>
    );
  }
  return (
    <>
      {heading && (
        <AppText color="onSurfaceVariant" align="center" style={noteStyle}>
          {heading}
        </AppText>
      )}
      <AppText
        variant="scripture"
        style={[
          scaleFont(TYPOGRAPHY.scripture, textScale),
          kind === 'line' ? styles.line : styles.blockStart,
          kind !== 'paragraph' && !runs[0].isVerseStart && styles.indented,
        ]}>
        {runs.map(({verse, isVerseStart, segments}, index) => (
          <Fragment key={verse}>
            {index > 0 && ' '}
            <Text
              role="link"
              onPress={() => onPressVerse(verse)}
              style={getVerseStyle(verse)}>
              {isVerseStart && <VerseNumber verse={verse} />}
              {segments.map(renderSegment)}
            </Text>
          </Fragment>
        ))}
      </AppText>
    </>
  );
});

const styles = StyleSheet.create({
  blockStart: {marginTop: SPACING.lg},
  line: {marginTop: 2},
  indented: {marginLeft: SPACING.xl},
  note: {marginTop: SPACING.lg},
  italic: {fontFamily: FONT_FAMILIES.serifItalic},
});
