import {getEffectivePlan, getPlanLimits} from '../../../functions/domain/plans';

const NOW = 1000;

test.each([
  [undefined, 'personal'],
  [{plan: 'host', planExpiresAt: NOW + 1}, 'host'],
  [{plan: 'host', planExpiresAt: NOW}, 'personal'],
  [{plan: 'organization', planExpiresAt: null}, 'organization'],
])('the effective plan of %j is %s', (user, expectedPlan) => {
  expect(getEffectivePlan(user, NOW)).toBe(expectedPlan);
});

test('an Organization has its own limits, and otherwise those of the Host plan', () => {
  const user = {plan: 'organization', limits: {memberCount: 800}};

  expect(getPlanLimits(user, NOW)).toEqual({
    groupCount: 10,
    memberCount: 800,
    assistantRequestCount: 40,
  });
});

test('an expired Organization has the Personal limits', () => {
  const user = {
    plan: 'organization',
    planExpiresAt: NOW,
    limits: {memberCount: 800},
  };

  expect(getPlanLimits(user, NOW)).toEqual({
    groupCount: 1,
    memberCount: 30,
    assistantRequestCount: 10,
  });
});
