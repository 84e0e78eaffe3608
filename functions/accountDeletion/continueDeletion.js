/**
 * Every step takes `{firestore, auth, mediaBucket, userId, requestedAt, now}`
 * and works from current state, so repeating all steps resumes a deletion.
 */
import {processDocuments} from '../documents/processDocuments.js';
import {UPLOAD_TIMEOUT_MS} from '../media/mediaRecords.js';
import {getSuspensionCollection} from '../moderation/suspensionRecords.js';
import {disableSignIn, ignoreMissingUser} from './authUsers.js';
import {deleteDocumentTree} from './bulkWrites.js';
import {
  getDeletionCollection,
  getDeletionReference,
} from './deletionRecords.js';
import {
  deleteDirectConversations,
  deleteGroupMessages,
} from './steps/conversations.js';
import {
  deleteHostingRecords,
  hasMembership,
  leaveGroups,
  settleHostedGroups,
} from './steps/groups.js';
import {deleteOwnMedia, deleteOwnRecords} from './steps/ownRecords.js';
import {deletePublicProfile, endFriendships} from './steps/people.js';
import {
  withdrawPrayerCommits,
  withdrawPrayerRequests,
  leavePrayerAudiences,
} from './steps/prayers.js';
import {
  deletePosts,
  removeUserReferences,
  withdrawActivity,
} from './steps/references.js';
import {anonymizeSentReports, deleteReportsAboutUser} from './steps/reports.js';

/** Until then, an upload can finish and an ID token can be valid, so the deletion record must stay. */
export const MIN_DELETION_DURATION_MS = UPLOAD_TIMEOUT_MS;

export async function hideAccount(deletion) {
  await deletePublicProfile(deletion);
  await disableSignIn(deletion);
  await endFriendships(deletion);
  await withdrawActivity(deletion);
  await withdrawPrayerRequests(deletion);
  await withdrawPrayerCommits(deletion);
  await leavePrayerAudiences(deletion);
  await settleHostedGroups(deletion);
  await leaveGroups(deletion);
}

async function eraseContent(deletion) {
  await deleteDirectConversations(deletion);
  await deleteGroupMessages(deletion);
  await deletePosts(deletion);
  await deleteReportsAboutUser(deletion);
  await anonymizeSentReports(deletion);
  await removeUserReferences(deletion);
  await deleteOwnRecords(deletion);
  await deleteOwnMedia(deletion);
}

async function finishDeletion(deletion) {
  const {firestore, auth, userId} = deletion;
  await deleteHostingRecords(deletion);
  await deleteDocumentTree(firestore.doc(`users/${userId}`));
  await ignoreMissingUser(auth.deleteUser(userId));
  await getSuspensionCollection(firestore).doc(userId).delete();
  await getDeletionReference(firestore, userId).delete();
}

export async function continueDeletion(deletion) {
  await hideAccount(deletion);
  await eraseContent(deletion);
  if (
    deletion.now >= deletion.requestedAt + MIN_DELETION_DURATION_MS &&
    !(await hasMembership(deletion))
  ) {
    await finishDeletion(deletion);
  }
}

/** Continues every deletion, oldest first. One failure does not stop the others. */
export async function continueAccountDeletions(context) {
  const {docs} = await getDeletionCollection(context.firestore)
    .orderBy('requestedAt')
    .get();
  await processDocuments(docs, (snapshot) =>
    continueDeletion({
      ...context,
      userId: snapshot.id,
      requestedAt: snapshot.get('requestedAt'),
    }),
  );
}
