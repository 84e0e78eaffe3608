/** With `mentor`, the recipient of the request is the mentor. */
export const FRIENDSHIP_KINDS = ['friend', 'mentor', 'accountability'];

/** Returns the ID of two members' friendship and of their conversation. */
export function getPairId(userId, otherId) {
  return [userId, otherId].sort().join('_');
}
