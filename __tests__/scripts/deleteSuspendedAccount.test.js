import {isDeletionPending} from '../../functions/accountDeletion/deletionRecords';
import {
  liftSuspension,
  suspendAccount,
} from '../../functions/moderation/suspensions';
import {deleteSuspendedAccount} from '../../scripts/accounts/deleteSuspendedAccount.mjs';
import {
  DAY_MS,
  findPathsContaining,
  runScheduledDeletion,
} from '../support/accountDeletion';
import {
  callAs,
  createAccount,
  dependencies,
  firestore,
  NOW,
} from '../support/activeMember';

async function createSuspendedAccount() {
  const userId = await createAccount();
  await suspendAccount({...dependencies, userId, reason: 'spam', now: NOW});
  return userId;
}

test('the deletion of a suspended account leaves its ID in no document', async () => {
  const userId = await createSuspendedAccount();

  await deleteSuspendedAccount({...dependencies, userId, now: NOW});
  await runScheduledDeletion(7 * DAY_MS);

  expect(await findPathsContaining([userId])).toEqual([]);
});

test('liftSuspension does not enable sign-in during a deletion', async () => {
  const userId = await createSuspendedAccount();
  await deleteSuspendedAccount({...dependencies, userId, now: NOW});

  await callAs('moderator1', liftSuspension, {memberId: userId});

  expect((await dependencies.auth.getUser(userId)).disabled).toBe(true);
});

test('deleteSuspendedAccount refuses an account that is not suspended', async () => {
  const userId = await createAccount();

  const result = deleteSuspendedAccount({...dependencies, userId, now: NOW});

  await expect(result).rejects.toThrow('is not suspended');
  expect(await isDeletionPending(firestore, userId)).toBe(false);
});
