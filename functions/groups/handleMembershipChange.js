import {rerouteGroupReports} from '../reports/reportRouting.js';
import {rebuildPrayersOfMembers} from '../sharedPrayer/rebuildAffectedPrayers.js';
import {queryPendingHandoffs} from './groupReferences.js';
import {readRole} from './requireRole.js';

async function cancelHandoffsToFormerMembers({firestore, groupId}) {
  const handoffs = await queryPendingHandoffs(firestore, groupId).get();
  for (const handoff of handoffs.docs) {
    if (!(await readRole({firestore, groupId, userId: handoff.get('toId')}))) {
      await handoff.ref.update({status: 'cancelled'});
    }
  }
}

/**
 * Runs after `userIds` joined or left `groupId`, before the callable returns.
 * `change` is `{firestore, groupId, userIds, now}`. A retry repeats it, so each
 * step works from current state. When a group closes, its document and
 * memberships are already deleted, and its other collections are deleted next.
 */
export async function handleMembershipChange(change) {
  await cancelHandoffsToFormerMembers(change);
  await rebuildPrayersOfMembers(change);
  await rerouteGroupReports(change);
}
