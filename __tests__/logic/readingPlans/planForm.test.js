import fc from 'fast-check';

import {formatReading} from '../../../logic/readingPlans/passages';
import {
  buildNewPlan,
  createPlanSchema,
  previewPlan,
  suggestDuration,
} from '../../../logic/readingPlans/planForm';
import {decodeReading} from '../../../logic/readingPlans/ranges';
import {listSentences, sumLengths} from '../../../logic/readingPlans/sentences';
import {
  LENGTH_TOLERANCE,
  splitSentences,
} from '../../../logic/readingPlans/splitSentences';
import {BOOKS, getBook, TRANSLATIONS} from '../../../logic/scripture/books';
import {formatReference} from '../../../logic/scripture/osis';
import {
  createPlan,
  createPlanValues,
  listCoverageErrors,
  planValuesArbitrary,
  PROPERTY_OPTIONS,
  TODAY,
} from '../../support/readingPlans';

function assertForAllPlans(checkValues) {
  fc.assert(fc.property(planValuesArbitrary, checkValues), PROPERTY_OPTIONS);
}

function listLabels(values) {
  return createPlan(values).days.map(({reading}) =>
    formatReading(reading, 'web'),
  );
}

describe.each(TRANSLATIONS)('in the %s', (translation) => {
  test('every verse appears exactly once', () => {
    assertForAllPlans((values) => {
      expect(
        listCoverageErrors({...buildNewPlan(values), translation}),
      ).toEqual([]);
    });
  });

  test('short days cover Romans, whose versification differs', () => {
    const plan = createPlan({bookIds: ['Rom'], durationDays: 95});

    expect(listCoverageErrors({...plan, translation})).toEqual([]);
  });
});

test('a day is within the tolerance of the mean, plus at most one sentence', () => {
  assertForAllPlans((values) => {
    const sentences = listSentences(values.bookIds);
    const {dayCount} = previewPlan(values, TODAY);
    const mean = sumLengths(sentences) / dayCount;
    const maxSentenceLength = Math.max(...sentences.map(({length}) => length));

    const deviations = splitSentences(sentences, dayCount).map((group) =>
      Math.abs(sumLengths(group) - mean),
    );

    expect(Math.max(...deviations)).toBeLessThanOrEqual(
      mean * LENGTH_TOLERANCE + maxSentenceLength,
    );
  });
});

test('a plan has the day count and end date of its preview', () => {
  assertForAllPlans((values) => {
    const {days} = buildNewPlan(values);

    expect(previewPlan(values, TODAY)).toMatchObject({
      dayCount: days.length,
      endDate: days.at(-1).date,
    });
  });
});

test('chapters of similar length become one day each', () => {
  expect(listLabels({bookIds: ['Ruth'], durationDays: 4})).toEqual([
    'Ruth 1',
    'Ruth 2',
    'Ruth 3',
    'Ruth 4',
  ]);
});

test('over 90% of the days of a one-year Bible end with a chapter', () => {
  const {days} = createPlan({kind: 'wholeBible'});

  const chapterEndDays = days.filter(({reading}) => reading.endsWith('001'));

  expect(chapterEndDays.length / days.length).toBeGreaterThan(0.9);
});

test('Psalm 119 is split to keep the balance', () => {
  const labels = listLabels({bookIds: ['Ps'], durationDays: 150});

  expect(
    labels.filter((label) => label.includes('119:')).length,
  ).toBeGreaterThan(5);
});

test('every day of oldAndNew has both testaments', () => {
  const {days} = createPlan({kind: 'oldAndNew'});

  const testamentCounts = days.map(
    ({reading}) =>
      new Set(
        decodeReading(reading).map(({bookId}) => getBook(bookId).testament),
      ).size,
  );

  expect(testamentCounts).toEqual(Array(365).fill(2));
});

test('readings fall only on the chosen weekdays', () => {
  const {days} = createPlan({
    bookIds: ['Ruth'],
    durationDays: 14,
    weekdays: [1, 3],
  });

  expect(days.map(({date}) => date)).toEqual([
    '2027-01-25',
    '2027-01-27',
    '2027-02-01',
    '2027-02-03',
  ]);
});

test('the suggested duration is valid for each book and for all books', () => {
  const allIds = BOOKS.map(({id}) => id);

  const invalidSelections = [allIds, ...allIds.map((id) => [id])].filter(
    (bookIds) =>
      !previewPlan(
        createPlanValues({bookIds, durationDays: suggestDuration(bookIds)}),
        TODAY,
      ),
  );

  expect(invalidSelections).toEqual([]);
});

test.each([
  [{name: ' '}, 'nameRequired'],
  [{bookIds: []}, 'booksRequired'],
  [{weekdays: []}, 'weekdaysRequired'],
  [{durationDays: ''}, 'durationInvalid'],
  [{durationDays: 'a year'}, 'durationInvalid'],
  [{durationDays: '30.5'}, 'durationInvalid'],
  [{durationDays: '1096'}, 'durationInvalid'],
  [{durationDays: '99999999999'}, 'durationInvalid'],
  [{durationDays: '7'}, 'tooFewDays'],
  [{bookIds: ['Jude']}, 'tooManyDays'],
  [{durationDays: '2', weekdays: [1]}, 'noReadingDays'],
  [{startDate: '2030-01-01'}, 'startDateInvalid'],
  [{startDate: ''}, 'startDateInvalid'],
])('the schema rejects %j with %s', (changes, key) => {
  const {error} = createPlanSchema(TODAY).safeParse(
    createPlanValues({kind: 'wholeBible', ...changes}),
  );

  expect(error.issues.map(({message}) => message)).toEqual([
    `readingPlans.errors.${key}`,
  ]);
});

test.each([
  ['Gen:1001-4001,Matt:1001-1018', 'web', 'Genesis 1–3; Matthew 1:1–17'],
  ['Rom:14013-15001', 'web', 'Romans 14:13–26'],
  ['Rom:14013-15001', 'kjv', 'Romans 14:13–23'],
  ['Jude:1001-2001', 'web', 'Jude'],
])('formatReading(%s, %s) is %s', (reading, translation, expected) => {
  expect(formatReading(reading, translation)).toBe(expected);
});

test.each([
  ['Gen:1001-2001', 'Gen.1'],
  ['Gen:1005-3008', 'Gen.1.5-Gen.3.7'],
  ['John:3016-3017', 'John.3.16'],
  ['Ps:23001-24001', 'Ps.23'],
  ['Ps:1001-4001', 'Ps.1-Ps.3'],
  ['Ps:119001-119009', 'Ps.119.1-Ps.119.8'],
  ['Ps:119169-120004', 'Ps.119.169-Ps.120.3'],
  ['Jude:1001-1005', 'Jude.1.1-Jude.1.4'],
])('formatReading(%s) equals formatReference(%s)', (reading, osis) => {
  expect(formatReading(reading, 'web')).toBe(formatReference(osis));
});

test('formatReading names every book as formatReference does', () => {
  expect(BOOKS.map(({id}) => formatReading(`${id}:1001-2001`, 'web'))).toEqual(
    BOOKS.map(({id}) => formatReference(`${id}.1`)),
  );
});
