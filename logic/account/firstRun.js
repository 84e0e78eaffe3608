export function hasFinishedFirstRun(user) {
  return Boolean(user?.consent && user.onboardedAt);
}

/**
 * Returns `pull`, `consent`, `onboarding` or `finished`. Before the first pull
 * is complete, a null `user` may be a member who onboarded on another device.
 */
export function getFirstRunStep({user, isPullComplete}) {
  if (!user && !isPullComplete) {
    return 'pull';
  }
  if (hasFinishedFirstRun(user)) {
    return 'finished';
  }
  return user?.consent ? 'onboarding' : 'consent';
}
