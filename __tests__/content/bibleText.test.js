import {BOOKS} from '../../logic/scripture/books';
import {buildBlocks} from '../../logic/scripture/chapterLayout';
import {readBookFile} from '../support/bibleText';

function readChapters(translation) {
  return BOOKS.flatMap(({id}) => readBookFile({translation, bookId: id}));
}

describe.each([
  {translation: 'web', verseCount: 31103, omittedCount: 5},
  {translation: 'kjv', verseCount: 31102, omittedCount: 0},
])('$translation', ({translation, verseCount, omittedCount}) => {
  const chapters = readChapters(translation);
  const verses = chapters.flat();

  test(`has 66 books, 1,189 chapters and ${verseCount} verses`, () => {
    expect([BOOKS.length, chapters.length, verses.length]).toEqual([
      66,
      1189,
      verseCount,
    ]);
  });

  test(`omits ${omittedCount} verses`, () => {
    expect(verses.filter(({text}) => !text)).toHaveLength(omittedCount);
  });

  test('has no markup or stray whitespace', () => {
    const texts = verses.flatMap(({text, heading = ''}) => [text, heading]);

    expect(
      texts.filter((text) => /[^a-z ().,:;!?‘’“”—-]|^ | $| {2}/i.test(text)),
    ).toEqual([]);
  });

  test('has the 116 Psalm titles and the 22 letters of Psalm 119', () => {
    expect(verses.filter(({heading}) => heading)).toHaveLength(138);
  });

  test('has "Selah" in 74 verses of Psalms and Habakkuk', () => {
    const poetryVerses = ['Ps', 'Hab'].flatMap((bookId) =>
      readBookFile({translation, bookId}).flat(),
    );

    expect(
      poetryVerses.filter(({text}) => text.includes('Selah')),
    ).toHaveLength(74);
  });

  test('buildBlocks preserves the text of every chapter', () => {
    for (const chapter of chapters) {
      const runTexts = buildBlocks(chapter)
        .flatMap(({runs}) => runs)
        .map(({segments}) => segments.map(({text}) => text).join(''));

      expect(runTexts.join(' ')).toBe(chapter.map(({text}) => text).join(' '));
    }
  });
});

test('a mid-verse "Selah" follows the second line', () => {
  const psalms = readBookFile({translation: 'web', bookId: 'Ps'});

  expect(psalms[54][18].text).toContain('answer them. Selah. They never');
});

test('a bracketed KJV word becomes an italic range', () => {
  const {text, italics} = readBookFile({
    translation: 'kjv',
    bookId: 'Ps',
  })[22][0];

  expect(italics.map((range) => text.slice(...range))).toEqual(['is']);
});
