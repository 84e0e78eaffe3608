import {readFileSync} from 'node:fs';

import {serverTimestamp} from 'firebase/firestore/lite';

import {createPostFields} from '../../dev/seed/feedRecords.mjs';
import {GROUP_ID, GROUP_PATH, seedGroup} from '../support/groupRules';
import {HABIT_FIELDS} from '../support/records';
import {
  addSyncFields,
  canWrite,
  OWNER_ID,
  seedDocument,
  testAccess,
} from '../support/rules';

const AUTHOR_FIELDS = {authorId: 'host', createdAt: serverTimestamp()};

describe('accountDeletions', () => {
  testAccess({path: `accountDeletions/${OWNER_ID}`, data: {requestedAt: 1}});
});

describe.each([
  ['users/host', addSyncFields({displayName: 'Ana'})],
  ['users/host/habits/habit1', addSyncFields(HABIT_FIELDS)],
  [
    `${GROUP_PATH}/posts/post1`,
    createPostFields({...AUTHOR_FIELDS, groupId: GROUP_ID}),
  ],
  [
    `conversations/${GROUP_ID}/messages/message1`,
    {...AUTHOR_FIELDS, text: 'Hello', attachment: null, replyToId: null},
  ],
])('a write to %s', (path, data) => {
  beforeEach(seedGroup);

  test('is allowed for an active account', async () => {
    expect(await canWrite({userId: 'host', path, data})).toBe(true);
  });

  test('is denied while the account is being deleted', async () => {
    await seedDocument('accountDeletions/host', {requestedAt: 1});

    expect(await canWrite({userId: 'host', path, data})).toBe(false);
  });
});

test('no create or update rule uses isUser, which admits a deleted account', () => {
  expect(readFileSync('firestore.rules', 'utf8')).not.toMatch(
    /allow [^:]*(create|update|write)[^;]*\bisUser\(/,
  );
});
