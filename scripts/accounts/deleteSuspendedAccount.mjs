import {startDeletion} from '../../functions/accountDeletion/startDeletion.js';
import {isSuspended} from '../../functions/moderation/suspensionRecords.js';

/** A suspended member cannot sign in, so the operator starts their deletion. */
export async function deleteSuspendedAccount({firestore, auth, userId, now}) {
  if (!(await isSuspended(firestore, userId))) {
    throw new Error(
      `userId ${userId} is not suspended; its owner can sign in at /delete-account`,
    );
  }
  await startDeletion({firestore, auth, userId, now});
}
