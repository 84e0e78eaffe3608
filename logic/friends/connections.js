import {translate} from '../localization/translate';

/**
 * Returns `friendship` as `ownId` sees it. `userId` is the other member, `state`
 * is `received`, `sent` or `accepted`, and `role` is what the other member is to
 * `ownId`: the `kind`, or `mentee` for one who asked to be mentored.
 */
export function getConnection({userIds, kind, status, requestedById}, ownId) {
  const isOwnRequest = requestedById === ownId;
  const pendingState = isOwnRequest ? 'sent' : 'received';
  return {
    userId: userIds.find((id) => id !== ownId),
    kind,
    role: kind === 'mentor' && !isOwnRequest ? 'mentee' : kind,
    state: status === 'pending' ? pendingState : status,
  };
}

export function describeConnection({state, role}) {
  return translate(`friends.${state}.${role}`);
}
