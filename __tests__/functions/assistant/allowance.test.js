import {computeAllowance} from '../../../functions/assistant/allowance';
import {HOUR_MS} from '../../../functions/domain/durations';

const NOW = Date.parse('2027-01-22T06:00:00Z');

test.each([
  [{}, 10],
  [{plan: 'host'}, 40],
  [{plan: 'host', planExpiresAt: NOW}, 10],
  [{plan: 'organization'}, 40],
  [{plan: 'organization', limits: {assistantRequestCount: 75}}, 75],
])('the limit of %j is %i', (user, expected) => {
  expect(computeAllowance({user, now: NOW}).limit).toBe(expected);
});

test.each([
  ['2027-01-22T05:59:59Z', 10],
  ['2027-01-22T06:00:00Z', 0],
])('in Chicago at %s, used is %i', (time, expected) => {
  const {used} = computeAllowance({
    user: {timeZone: 'America/Chicago'},
    usage: {date: '2027-01-21', used: 10},
    now: Date.parse(time),
  });

  expect(used).toBe(expected);
});

test.each([
  ['America/Chicago', '2027-03-14T07:00:00Z', '2027-03-15T05:00:00Z'],
  ['America/Santiago', '2027-09-05T12:00:00Z', '2027-09-06T03:00:00Z'],
  ['Unknown/Zone', '2027-01-22T12:00:00Z', '2027-01-23T00:00:00Z'],
])('in %s at %s, resetsAt is %s', (timeZone, time, expected) => {
  const {resetsAt} = computeAllowance({
    user: {timeZone},
    now: Date.parse(time),
  });

  expect(resetsAt).toBe(Date.parse(expected));
});

test('switching zones hourly for 30 days gains one allowance', () => {
  let usage;
  let allowanceCount = 0;
  for (let hour = 0; hour < 30 * 24; hour += 1) {
    for (const timeZone of [
      'America/Chicago',
      'Pacific/Kiritimati',
      'Pacific/Pago_Pago',
    ]) {
      const {date, used} = computeAllowance({
        user: {timeZone},
        usage,
        now: NOW + hour * HOUR_MS,
      });
      allowanceCount += used === 0 ? 1 : 0;
      usage = {date, used: 10};
    }
  }

  expect(allowanceCount).toBe(31);
});
