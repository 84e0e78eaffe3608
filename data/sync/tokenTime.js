/**
 * Resolves when the server issued the current ID token, or 0 if there is none,
 * as when it cannot be refreshed offline. The device's clock has no part in it.
 */
export async function readTokenIssueTime(auth) {
  await auth.authStateReady();
  const token = await auth.currentUser?.getIdTokenResult().catch(() => null);
  return token ? token.claims.iat * 1000 : 0;
}
