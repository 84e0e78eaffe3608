import fc from 'fast-check';

import {listChapterPassages} from '../../logic/readingPlans/passages';
import {
  buildNewPlan,
  getNewPlanValues,
  MAX_DURATION_DAYS,
  previewPlan,
} from '../../logic/readingPlans/planForm';
import {PLAN_KINDS} from '../../logic/readingPlans/planKinds';
import {BOOKS} from '../../logic/scripture/books';
import {getChapterCount, getVerseCount} from '../../logic/scripture/chapters';
import {parseOsis} from '../../logic/scripture/osis';

/** A Friday. */
export const TODAY = '2027-01-22';
export const PROPERTY_OPTIONS = {seed: 119, numRuns: 25};

export function createPlanValues({kind = 'custom', ...values}) {
  return {...getNewPlanValues({kind, name: 'Plan', today: TODAY}), ...values};
}

export function createPlan(values) {
  return buildNewPlan(createPlanValues(values));
}

export const planValuesArbitrary = fc
  .tuple(
    fc.oneof(
      fc.record({kind: fc.constantFrom(...Object.keys(PLAN_KINDS))}),
      fc.record({
        bookIds: fc.subarray(
          BOOKS.map(({id}) => id),
          {minLength: 1, maxLength: 5},
        ),
      }),
    ),
    fc.record({
      durationDays: fc.integer({min: 1, max: MAX_DURATION_DAYS}),
      weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], {minLength: 1}),
    }),
  )
  .map(([books, schedule]) => createPlanValues({...books, ...schedule}))
  .filter((values) => previewPlan(values, TODAY) !== null);

function countVerseOccurrences(days, translation) {
  const counts = new Map();
  const ranges = days
    .flatMap(({reading}) => listChapterPassages(reading, translation))
    .flatMap(parseOsis);
  for (const {start, end} of ranges) {
    const lastVerse = end.verse ?? getVerseCount({translation, ...end});
    for (let verse = start.verse ?? 1; verse <= lastVerse; verse += 1) {
      const key = `${start.bookId}.${start.chapter}.${verse}`;
      counts.set(key, (counts.get(key) ?? 0) + 1);
    }
  }
  return counts;
}

/** Returns the verses that `days` omit, repeat, or include from outside `bookIds`. */
export function listCoverageErrors({days, bookIds, translation = 'web'}) {
  const counts = countVerseOccurrences(days, translation);
  const errors = [];
  for (const bookId of bookIds) {
    for (let chapter = 1; chapter <= getChapterCount(bookId); chapter += 1) {
      const verseCount = getVerseCount({translation, bookId, chapter});
      for (let verse = 1; verse <= verseCount; verse += 1) {
        const key = `${bookId}.${chapter}.${verse}`;
        if (counts.get(key) !== 1) {
          errors.push(key);
        }
        counts.delete(key);
      }
    }
  }
  return [...errors, ...counts.keys()];
}
