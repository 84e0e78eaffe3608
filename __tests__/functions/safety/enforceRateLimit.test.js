import {createTestId} from '../../../dev/seed/groups.mjs';
import {
  enforceRateLimit,
  RATE_LIMIT_WINDOW_MS,
  refundRateLimit,
} from '../../../functions/safety/enforceRateLimit';
import {expectRefusal, firestore, NOW} from '../../support/handlers';

let limit;

beforeEach(async () => {
  limit = {
    firestore,
    userId: createTestId(),
    action: 'search',
    maxCount: 2,
    now: NOW,
  };
  await enforceRateLimit(limit);
  await enforceRateLimit(limit);
});

test('a call beyond maxCount is refused with the remaining minutes', () =>
  expectRefusal(
    enforceRateLimit({...limit, now: NOW + RATE_LIMIT_WINDOW_MS / 2}),
    'rate-limited',
    {count: 30},
  ));

test.each([
  ['after the window', {now: NOW + RATE_LIMIT_WINDOW_MS}],
  ['for another action', {action: 'report'}],
  ['for another user', {userId: 'other'}],
])('a call %s is allowed', (_description, overrides) =>
  expect(enforceRateLimit({...limit, ...overrides})).resolves.toBeUndefined(),
);

test('a refunded call does not count', async () => {
  await refundRateLimit(limit);

  await expect(enforceRateLimit(limit)).resolves.toBeUndefined();
});
