import {readTokenIssueTime} from '../../../data/sync/tokenTime';

function createAuth(currentUser) {
  return {authStateReady: async () => {}, currentUser};
}

test('resolves 0 when the credentials were revoked', async () => {
  expect(await readTokenIssueTime(createAuth(null))).toBe(0);
});

test('resolves 0 when an expired token cannot be refreshed', async () => {
  const getIdTokenResult = jest
    .fn()
    .mockRejectedValue({code: 'auth/network-request-failed'});

  expect(await readTokenIssueTime(createAuth({getIdTokenResult}))).toBe(0);
});
