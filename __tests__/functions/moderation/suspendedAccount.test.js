import {createAccountDeletionFunctions} from '../../../functions/accountDeletion/createAccountDeletionFunctions';
import {createAccountExportFunctions} from '../../../functions/accountExport/createAccountExportFunctions';
import {DAY_MS, HOUR_MS} from '../../../functions/domain/durations';
import {createMediaFunctions} from '../../../functions/media/createMediaFunctions';
import {getMediaReference} from '../../../functions/media/mediaRecords';
import {isSuspended} from '../../../functions/moderation/suspensionRecords';
import {
  listSuspensions,
  suspendAccount,
} from '../../../functions/moderation/suspensions';
import {createTestGroup} from '../../../dev/seed/groups.mjs';
import {
  findPathsContaining,
  runScheduledDeletion,
} from '../../support/accountDeletion';
import {
  createAccount,
  dependencies,
  firestore,
  NOW,
} from '../../support/activeMember';

const functions = {
  ...createAccountDeletionFunctions(dependencies),
  ...createAccountExportFunctions(dependencies),
  ...createMediaFunctions({
    firestore,
    mediaBucket: {signDownloadUrl: (storagePath) => `signed:${storagePath}`},
  }),
};

let userId;

beforeEach(async () => {
  userId = await createAccount();
});

function suspendMember() {
  return suspendAccount({firestore, userId, reason: 'spam', now: NOW});
}

function callFunction(name, data = {}) {
  return functions[name].run({
    auth: {uid: userId, token: {auth_time: Date.now() / 1000}},
    data,
  });
}

async function writeMedia(ownerId, scope) {
  const storagePath = `${ownerId}/photo.jpg`;
  await getMediaReference(firestore, storagePath).set({
    ownerId,
    storagePath,
    scope,
    status: 'stored',
  });
  return storagePath;
}

describe('a suspended member', () => {
  test('can export their records', async () => {
    await suspendMember();

    const {records} = await callFunction('readExportPage', {
      section: 'account',
      cursor: null,
    });

    expect(records).toMatchObject([{id: userId}]);
  });

  test('can read the first pages of their export', async () => {
    await suspendMember();

    const {account} = await callFunction('readFirstExportPages');

    expect(account.records).toMatchObject([{id: userId}]);
  });

  test('can download their own media', async () => {
    const storagePath = await writeMedia(userId, {type: 'private'});
    await suspendMember();

    expect(await callFunction('signMediaDownload', {storagePath})).toEqual({
      url: `signed:${storagePath}`,
    });
  });

  test("loses access to another member's media", async () => {
    const hostId = await createAccount();
    const {id} = await createTestGroup({
      firestore,
      hostId,
      memberIds: [userId],
    });
    const storagePath = await writeMedia(hostId, {type: 'group', id});
    const signDownload = () => callFunction('signMediaDownload', {storagePath});
    await expect(signDownload()).resolves.toHaveProperty('url');

    await suspendMember();

    await expect(signDownload()).rejects.toMatchObject({code: 'not-found'});
  });

  test('stays suspended while their last ID token outlives the deletion', async () => {
    await suspendMember();

    await callFunction('deleteAccount');
    await runScheduledDeletion(Date.now() - NOW + HOUR_MS);

    expect(await isSuspended(firestore, userId)).toBe(true);
  });

  test('leaves the list of suspensions by deleting the account', async () => {
    await suspendMember();

    await callFunction('deleteAccount');

    expect(await listSuspensions({firestore})).not.toContainEqual(
      expect.objectContaining({id: userId}),
    );
  });

  test('can delete the account, which leaves their ID in no document', async () => {
    await suspendMember();

    await callFunction('deleteAccount');
    await runScheduledDeletion(Date.now() - NOW + 7 * DAY_MS);

    expect(await findPathsContaining([userId])).toEqual([]);
  });
});
