import {
  getAuthErrorReason,
  getGoogleErrorReason,
} from '../../../logic/account/authErrors';

test.each([
  'auth/invalid-credential',
  'auth/user-not-found',
  'auth/wrong-password',
])('%s does not reveal whether the account exists', (code) => {
  expect(getAuthErrorReason({code})).toBe('invalidCredentials');
});

test('an error without a known code is unexpected', () => {
  expect(getAuthErrorReason(new Error('Disk full'))).toBe('unexpected');
});

test('a rejected Google token is not reported as a wrong password', () => {
  expect(getGoogleErrorReason({code: 'auth/invalid-credential'})).toBe(
    'google',
  );
});
