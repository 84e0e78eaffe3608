import {useRef} from 'react';

import {estimateVerseOffsets} from '../../../logic/scripture/chapterLayout';

// Scroll offsets are rounded to device pixels.
const ROUNDING_TOLERANCE = 1;

/**
 * Scrolls once to `topMargin` points above `initialVerse`, and reports the
 * verse at that height as the member scrolls.
 */
export function useVerseScroll({initialVerse, topMargin, onTopVerseChange}) {
  const scrollRef = useRef(null);
  const verseOffsetsRef = useRef([]);
  const pendingVerseRef = useRef(initialVerse > 1 ? initialVerse : null);

  function handleBlockLayout(block, layout) {
    for (const {verse, offset} of estimateVerseOffsets(block, layout)) {
      verseOffsetsRef.current[verse] = offset;
      if (verse === pendingVerseRef.current) {
        pendingVerseRef.current = null;
        scrollRef.current?.scrollTo({y: offset - topMargin, animated: false});
      }
    }
  }

  function handleScroll({nativeEvent: {contentOffset}}) {
    const topOffset = contentOffset.y + topMargin + ROUNDING_TOLERANCE;
    const verse = verseOffsetsRef.current.findLastIndex(
      (offset) => offset <= topOffset,
    );
    onTopVerseChange(Math.max(verse, 1));
  }

  return {scrollRef, handleBlockLayout, handleScroll};
}
