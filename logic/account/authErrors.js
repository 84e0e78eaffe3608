// With email enumeration protection, Auth reports both an unknown email and a
// wrong password as invalid-credential, so the three codes share one reason.
const REASONS_BY_CODE = {
  'auth/invalid-credential': 'invalidCredentials',
  'auth/user-not-found': 'invalidCredentials',
  'auth/wrong-password': 'invalidCredentials',
  'auth/account-exists-with-different-credential': 'otherProvider',
  'auth/email-already-in-use': 'emailInUse',
  'auth/invalid-email': 'emailInvalid',
  'auth/network-request-failed': 'network',
  'auth/password-does-not-meet-requirements': 'passwordWeak',
  'auth/too-many-requests': 'tooManyRequests',
  'auth/user-disabled': 'disabled',
  'auth/user-mismatch': 'googleMismatch',
  'auth/weak-password': 'passwordWeak',
};

/** Returns the key under `account.errors` that explains an Auth `error`. */
export function getAuthErrorReason(error) {
  return REASONS_BY_CODE[error.code] ?? 'unexpected';
}

/** A rejected Google ID token has the code of a wrong password, which would mislead. */
export function getGoogleErrorReason(error) {
  const reason = getAuthErrorReason(error);
  return ['invalidCredentials', 'unexpected'].includes(reason)
    ? 'google'
    : reason;
}

/** The email is known during reauthentication, so only the password can be wrong. */
export function getReauthenticationErrorReason(error) {
  const reason = getAuthErrorReason(error);
  return reason === 'invalidCredentials' ? 'wrongPassword' : reason;
}
