import {WriteBatch} from 'firebase-admin/firestore';

import {deleteAccount} from '../../../functions/accountDeletion/deleteAccount';
import {DAY_MS} from '../../../functions/domain/durations';
import {
  findPathsContaining,
  runScheduledDeletion,
} from '../../support/accountDeletion';
import {
  callAs,
  createActiveMember,
  dependencies,
  firestore,
} from '../../support/activeMember';

/** Resolves whether `operation` succeeds when every write after the first `writeCount` fails. */
async function runWithWriteLimit(writeCount, operation) {
  let remainingCount = writeCount;
  for (const [target, method] of [
    [WriteBatch.prototype, 'commit'],
    [firestore, 'runTransaction'],
    [firestore, 'recursiveDelete'],
  ]) {
    const original = target[method];
    jest.spyOn(target, method).mockImplementation(function (...parameters) {
      remainingCount -= 1;
      return remainingCount < 0
        ? Promise.reject(new Error('Simulated interruption'))
        : original.apply(this, parameters);
    });
  }
  try {
    await operation();
    return true;
  } catch (error) {
    if (remainingCount >= 0) {
      throw error;
    }
    return false;
  } finally {
    jest.restoreAllMocks();
  }
}

async function readFieldValues(query, field) {
  return (await query.get()).docs.map((snapshot) => snapshot.get(field));
}

describe('the deletion of a member who used every feature', () => {
  let member;
  let pathsBeforeRequest;
  let textPathsAfterFirstRun;

  beforeAll(async () => {
    member = await createActiveMember();
    pathsBeforeRequest = await findPathsContaining([member.userId]);
    await callAs(member.userId, deleteAccount);
    await runScheduledDeletion(0);
    textPathsAfterFirstRun = await findPathsContaining([member.marker]);
    await runScheduledDeletion(7 * DAY_MS);
  });

  test('leaves their ID and texts in no document or file', async () => {
    expect(pathsBeforeRequest.length).toBeGreaterThan(80);
    expect(await findPathsContaining([member.userId, member.marker])).toEqual(
      [],
    );
  });

  test('erases their texts in its first run, except those of a group that awaits a Host', () => {
    const {hostedGroupId, userId, friendId} = member;

    expect(new Set(textPathsAfterFirstRun)).toEqual(
      new Set([
        `groups/${hostedGroupId}`,
        `groups/${hostedGroupId}/reminders/reminder1`,
        `users/${userId}/groupMemberships/${hostedGroupId}`,
        `users/${friendId}/groupMemberships/${hostedGroupId}`,
      ]),
    );
  });

  test('deletes the Auth user', async () => {
    await expect(
      dependencies.auth.getUser(member.userId),
    ).rejects.toMatchObject({code: 'auth/user-not-found'});
  });

  test("keeps other members' posts and group messages", async () => {
    const {groupId} = member;

    expect(
      await readFieldValues(
        firestore.collection(`groups/${groupId}/posts`),
        'body',
      ),
    ).toEqual(['Post']);
    expect(
      await readFieldValues(
        firestore.collection(`conversations/${groupId}/messages`),
        'text',
      ),
    ).toEqual(['Message']);
  });

  test('keeps their report about another member open', async () => {
    const query = firestore
      .collection('reports')
      .where('reportedUserId', '==', member.friendId)
      .where('status', '==', 'open');

    expect(await readFieldValues(query, 'content.text')).toEqual([
      'Reported message',
    ]);
  });
});

test('a deletion that is interrupted repeatedly resumes and leaves no ID or text', async () => {
  const {userId, marker} = await createActiveMember();
  await runWithWriteLimit(1, () => callAs(userId, deleteAccount));

  let interruptionCount = 0;
  while (
    !(await runWithWriteLimit(interruptionCount, () =>
      runScheduledDeletion(7 * DAY_MS),
    ))
  ) {
    interruptionCount += 1;
  }

  expect(interruptionCount).toBeGreaterThan(10);
  expect(await findPathsContaining([userId, marker])).toEqual([]);
});
