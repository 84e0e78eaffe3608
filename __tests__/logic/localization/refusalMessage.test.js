import {getRefusalMessage} from '../../../logic/localization/refusalMessage';

test('uses the shared text of a reason that the feature does not define', () => {
  const error = {details: {reason: 'unauthenticated'}};

  expect(getRefusalMessage(error, 'media')).toBe(
    'Please sign in again to do this.',
  );
});

test.each([
  ['an unknown reason', {details: {reason: 'added-in-a-later-version'}}],
  ['an error without details', new Error('internal')],
])('asks to try again after %s', (_description, error) => {
  expect(getRefusalMessage(error, 'media')).toBe(
    'That did not go through. Check your connection and try again.',
  );
});
