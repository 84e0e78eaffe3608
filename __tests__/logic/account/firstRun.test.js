import {getFirstRunStep} from '../../../logic/account/firstRun';

test.each([
  [null, false, 'pull'],
  [null, true, 'consent'],
  [{createdAt: 1}, false, 'consent'],
  [{onboardedAt: 1}, true, 'consent'],
  [{consent: {}}, false, 'onboarding'],
  [{consent: {}, onboardedAt: 1}, false, 'finished'],
])(
  'user %j with isPullComplete %s is at step %s',
  (user, isPullComplete, expectedStep) => {
    expect(getFirstRunStep({user, isPullComplete})).toBe(expectedStep);
  },
);
