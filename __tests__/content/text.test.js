import {findReferences} from '../../logic/scripture/references';
import {
  readCollection,
  readPassageText,
  readVerses,
  stripTags,
} from '../support/starterContent';

const COLLECTIONS = ['devotionals', 'challenges', 'libraryItems', 'themes'];
const TEXT_FIELDS = [
  'title',
  'name',
  'passageRef',
  'verseRef',
  'summary',
  'body',
  'reflection',
  'tasks',
  'caution',
];
// findReferences omits or clamps an invalid reference, so it cannot detect one.
const REFERENCE_PATTERN = /(?:[1-3] )?[A-Z][a-z]+ \d+:\d+(?:–\d+)?/g;
const QUOTATION_PATTERN = /“[^”]+”/g;

function extractText(item) {
  return stripTags(
    TEXT_FIELDS.flatMap((field) => item[field] ?? []).join('\n'),
  );
}

/** Removes the quotation marks, case and final punctuation, which depend on the enclosing sentence. */
function normalizeQuotation(quotation) {
  return quotation.replace(/^“|[,.?]?”$/g, '').toLowerCase();
}

const items = COLLECTIONS.flatMap((collection) =>
  readCollection(collection).map((item) => {
    const text = extractText(item);
    return {
      documentPath: `${collection}/${item.id}`,
      discipline: item.discipline,
      text,
      references: text.match(REFERENCE_PATTERN) ?? [],
      quotations: text.match(QUOTATION_PATTERN) ?? [],
    };
  }),
);

describe.each(items.filter(({references}) => references.length > 0))(
  'every reference in $documentPath',
  ({text, references}) => {
    test('exists in the WEB', () => {
      const invalidReferences = references.filter((reference) => {
        const expectedLastVerse = Number(reference.match(/\d+$/)[0]);
        return readVerses(reference).at(-1)?.verse !== expectedLastVerse;
      });

      expect(invalidReferences).toEqual([]);
    });

    test('is detected by findReferences', () => {
      const detectedReferences = findReferences(text).map(
        ({startIndex, endIndex}) => text.slice(startIndex, endIndex),
      );

      expect(detectedReferences).toEqual(references);
    });
  },
);

test.each(items.filter(({quotations}) => quotations.length > 0))(
  'every quotation in $documentPath matches the WEB text of a cited passage',
  ({references, quotations}) => {
    const citedText = references.map(readPassageText).join('\n').toLowerCase();

    const unmatchedQuotations = quotations.filter(
      (quotation) => !citedText.includes(normalizeQuotation(quotation)),
    );

    expect(unmatchedQuotations).toEqual([]);
  },
);

test.each(readCollection('themes'))(
  'the verseText of themes/$id matches the WEB',
  ({verseRef, verseText}) => {
    expect(readPassageText(verseRef)).toContain(verseText);
  },
);

test.each(items)(
  '$documentPath has no straight quote or exclamation mark outside quotations',
  ({text}) => {
    expect(text.replace(QUOTATION_PATTERN, '')).not.toMatch(/['"!]/);
  },
);

test.each(items.filter(({discipline}) => discipline === 'fasting'))(
  '$documentPath says who should not fast from food',
  ({text}) => {
    expect(text).toContain(
      'do not fast from food if you are under 18, pregnant or nursing, have a health condition, take medication or have ever struggled with eating',
    );
  },
);
