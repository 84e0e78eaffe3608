import {rebuildFeedsOfPair} from '../activity/rebuildFeedItems.js';
import {rebuildPrayersOfPair} from '../sharedPrayer/rebuildAffectedPrayers.js';
import {updateFriendshipNotifications} from './updateFriendshipNotifications.js';

/**
 * Runs after the friendship or block between two members changed, before the
 * callable returns. `change` is `{firestore, userIds, now}`. A retry repeats it,
 * so each step works from current state.
 */
export async function handleFriendshipChange(change) {
  await Promise.all([
    updateFriendshipNotifications(change),
    rebuildPrayersOfPair(change),
    rebuildFeedsOfPair(change),
  ]);
}
