import {ignoreMissingUser} from './authUsers.js';
import {isDeletionPending} from './deletionRecords.js';

/** Resolves `{isDeleted}`. Auth gives a device the same error for a deleted account and a changed password. */
export async function getAccountStatus({firestore, auth, input: {userId}}) {
  return {
    isDeleted:
      (await isDeletionPending(firestore, userId)) ||
      !(await ignoreMissingUser(auth.getUser(userId))),
  };
}
