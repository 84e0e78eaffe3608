import {z} from 'zod';

import {addDays, countDaysBetween} from '../calendar/dates';
import {createTextSchema} from '../forms/textSchema';
import {estimateMinutes, MAX_DAY_LENGTH, MIN_DAY_LENGTH} from './pace';
import {listTracks, PLAN_KINDS} from './planKinds';
import {buildDays, listReadingDates} from './schedule';
import {getBooksLength, listChapters} from './sentences';

export const MAX_NAME_LENGTH = 60;
export const MAX_DURATION_DAYS = 1095;
export const MAX_START_OFFSET_DAYS = 365;
const SUGGESTED_DAY_MINUTES = 5;

export const nameSchema = z.object({
  name: createTextSchema({
    maxLength: MAX_NAME_LENGTH,
    requiredKey: 'readingPlans.errors.nameRequired',
    tooLongKey: 'readingPlans.errors.nameTooLong',
  }),
});

function listPlanDates({startDate, durationDays, weekdays}) {
  const endDate = addDays(startDate, durationDays - 1);
  return listReadingDates({startDate, endDate, weekdays});
}

function getPaceError(values) {
  const dayCount = listPlanDates(values).length;
  if (dayCount === 0) {
    return 'readingPlans.errors.noReadingDays';
  }
  const dayLength = getBooksLength(values.bookIds) / dayCount;
  if (dayLength > MAX_DAY_LENGTH) {
    return 'readingPlans.errors.tooFewDays';
  }
  return dayLength < MIN_DAY_LENGTH ? 'readingPlans.errors.tooManyDays' : null;
}

function validatePace(values, context) {
  const message = getPaceError(values);
  if (message) {
    context.addIssue({code: 'custom', path: ['durationDays'], message});
  }
}

function createScheduleSchema(today) {
  return z
    .object({
      kind: z.enum(Object.keys(PLAN_KINDS)),
      bookIds: z.array(z.string()).min(1, 'readingPlans.errors.booksRequired'),
      durationDays: z.coerce
        .number('readingPlans.errors.durationInvalid')
        .refine(
          (count) =>
            Number.isInteger(count) && count >= 1 && count <= MAX_DURATION_DAYS,
          'readingPlans.errors.durationInvalid',
        ),
      weekdays: z
        .array(z.number())
        .min(1, 'readingPlans.errors.weekdaysRequired'),
      startDate: z
        .string()
        .refine(
          (date) =>
            Math.abs(countDaysBetween(today, date)) <= MAX_START_OFFSET_DAYS,
          'readingPlans.errors.startDateInvalid',
        ),
    })
    .superRefine(validatePace, {when: ({issues}) => issues.length === 0});
}

export function createPlanSchema(today) {
  return nameSchema.and(createScheduleSchema(today));
}

export function getNewPlanValues({kind, name, today}) {
  const {tracks, durationDays} = PLAN_KINDS[kind];
  return {
    name,
    kind,
    bookIds: kind === 'custom' ? [] : tracks.flat(),
    durationDays: String(durationDays),
    weekdays: [0, 1, 2, 3, 4, 5, 6],
    startDate: today,
  };
}

/** Returns `{dayCount, minutes, endDate}`, or null while `formValues` give no valid schedule. */
export function previewPlan(formValues, today) {
  const {data: values} = createScheduleSchema(today).safeParse(formValues);
  if (!values) {
    return null;
  }
  const dates = listPlanDates(values);
  return {
    dayCount: dates.length,
    minutes: estimateMinutes(getBooksLength(values.bookIds) / dates.length),
    endDate: dates[dates.length - 1],
  };
}

/** Returns the fields of a plan, from `values` that `createPlanSchema` has parsed. */
export function buildNewPlan(values) {
  const {name, kind, bookIds, weekdays} = values;
  const tracks = listTracks(values).map(listChapters);
  const days = buildDays(tracks, listPlanDates(values));
  return {name, kind, bookIds, weekdays, days};
}

/** Returns the day count at which `bookIds` take `SUGGESTED_DAY_MINUTES` a day. */
export function suggestDuration(bookIds) {
  return Math.ceil(
    estimateMinutes(getBooksLength(bookIds)) / SUGGESTED_DAY_MINUTES,
  );
}
