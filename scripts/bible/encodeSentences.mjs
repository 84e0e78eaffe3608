const SENTENCE_END_PATTERN = /[.?!][\s’”)]*$/;

function startsParagraph({heading, breaks = []}) {
  return (
    Boolean(heading) ||
    breaks.some(([index, kind]) => index === 0 && kind !== 'line')
  );
}

function encodeChapter(verses, kjvVerses) {
  // A break needs a verse with text on each side of it in both translations.
  const sharedVerses = verses.slice(0, kjvVerses.length);
  return verses
    .map(({text}, index) => {
      const nextVerse = sharedVerses[index + 1];
      if (index === verses.length - 1) {
        return `${text.length}c`;
      }
      if (!nextVerse?.text || !SENTENCE_END_PATTERN.test(text)) {
        return `${text.length}v`;
      }
      return `${text.length}${startsParagraph(nextVerse) ? 'p' : 's'}`;
    })
    .join('');
}

/**
 * Returns one string per chapter: the length of each WEB verse, then the largest
 * unit that ends with it, `v`erse, `s`entence, `p`aragraph or `c`hapter.
 */
export function encodeSentences({web, kjv}) {
  return web.map((verses, index) => encodeChapter(verses, kjv[index]));
}
