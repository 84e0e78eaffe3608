/** Resolves the result of the Auth `request`, or null if its user does not exist. */
export function ignoreMissingUser(request) {
  return request.catch((error) => {
    if (error.code !== 'auth/user-not-found') {
      throw error;
    }
    return null;
  });
}

/** An ID token that was already issued stays valid for up to an hour. */
export async function disableSignIn({auth, userId}) {
  await ignoreMissingUser(auth.updateUser(userId, {disabled: true}));
}
