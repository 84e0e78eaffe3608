import {applyChanges, mergeRecords} from '@streamside/functions/domain/records';
import fc from 'fast-check';

import {createPlanRecord} from '../../../dev/seed/readingPlanRecords.mjs';
import {addDays} from '../../../logic/calendar/dates';
import {
  buildCatchUpChanges,
  previewCatchUp,
} from '../../../logic/readingPlans/catchUp';
import {listPlanDays} from '../../../logic/readingPlans/planDays';
import {
  getProgress,
  listUnreadDays,
} from '../../../logic/readingPlans/progress';
import {
  decodeReading,
  subtractRanges,
} from '../../../logic/readingPlans/ranges';
import {
  createPlan,
  listCoverageErrors,
  PROPERTY_OPTIONS,
  TODAY,
} from '../../support/readingPlans';

const BEHIND_PLAN = createPlanRecord(TODAY, {ageDays: 8, readCount: 4});

function createRequest(plan, today = TODAY) {
  return {plan, days: listPlanDays(plan), today};
}

function listDaysAfter(method, plan = BEHIND_PLAN) {
  return listPlanDays({
    ...plan,
    ...buildCatchUpChanges({...createRequest(plan), method}),
  });
}

test('move keeps every reading', () => {
  expect(listDaysAfter('move')).toMatchObject(
    BEHIND_PLAN.days.map(({reading}) => ({reading})),
  );
});

test.each([
  ['move', '2027-02-02'],
  ['spread', '2027-01-29'],
])('%s resumes today and ends on %s', (method, endDate) => {
  expect(getProgress(listDaysAfter(method))).toMatchObject({
    readCount: 4,
    nextDay: {date: TODAY},
    endDate,
  });
});

test('move resumes on the next chosen weekday', () => {
  const days = listDaysAfter('move', {...BEHIND_PLAN, weekdays: [1]});

  expect(getProgress(days).nextDay.date).toBe('2027-01-25');
});

test('move resumes tomorrow after a reading today', () => {
  const days = listDaysAfter('move', {
    ...BEHIND_PLAN,
    readDates: {'Mark:1001-2001': TODAY},
  });

  expect(getProgress(days).nextDay.date).toBe('2027-01-23');
});

test('only move is offered after the end date', () => {
  expect(
    previewCatchUp(createRequest(BEHIND_PLAN, '2027-03-01')),
  ).toMatchObject([{method: 'move'}]);
});

describe('after two offline devices read and reschedule', () => {
  const initialPlan = createPlan({kind: 'psalmsAndProverbs', durationDays: 30});
  const stepsArbitrary = fc.array(
    fc.record({
      action: fc.constantFrom('read', 'move', 'spread'),
      index: fc.nat(3),
    }),
    {maxLength: 8},
  );

  function runSteps(steps, deviceId, record = initialPlan) {
    return steps.reduce((plan, {action, index}, sequence) => {
      const request = createRequest(plan, addDays(TODAY, 2 * sequence + 2));
      const changes =
        action === 'read'
          ? {
              readDates: {
                [listUnreadDays(request.days)[index].id]: request.today,
              },
            }
          : buildCatchUpChanges({...request, method: action});
      return applyChanges({
        collection: 'readingPlans',
        record: plan,
        changes,
        stamp: {time: sequence, deviceId, sequence},
      });
    }, record);
  }

  function assertForAllMerges(checkMerge) {
    fc.assert(
      fc.property(
        stepsArbitrary,
        stepsArbitrary,
        stepsArbitrary,
        (phoneSteps, tabletSteps, laterSteps) => {
          const copies = [
            runSteps(phoneSteps, 'phone'),
            runSteps(tabletSteps, 'tablet'),
          ];
          checkMerge(
            runSteps(laterSteps, 'phone', mergeRecords(...copies)),
            copies,
          );
        },
      ),
      {...PROPERTY_OPTIONS, numRuns: 50},
    );
  }

  function listReadRanges(plan) {
    return listPlanDays(plan)
      .filter(({readDate}) => readDate)
      .flatMap(({reading}) => decodeReading(reading));
  }

  test('every verse still appears exactly once', () => {
    assertForAllMerges((plan) => {
      expect(listCoverageErrors({...plan, days: listPlanDays(plan)})).toEqual(
        [],
      );
    });
  });

  test('every verse that either device read is read', () => {
    assertForAllMerges((plan, copies) => {
      expect(
        subtractRanges(copies.flatMap(listReadRanges), listReadRanges(plan)),
      ).toEqual([]);
    });
  });
});
