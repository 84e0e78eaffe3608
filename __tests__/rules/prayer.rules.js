import {MAX_NOTE_LENGTH} from '@streamside/functions/domain/prayerRequests';
import {MAX_AUDIENCE_SIZE} from '@streamside/functions/domain/sharing';

import {
  buildNewRequest,
  MAX_DETAILS_LENGTH,
  MAX_NAME_LENGTH,
  requestSchema,
} from '../../logic/prayer/requestForm';
import {
  addSyncFields,
  canWrite,
  OWNER_ID,
  testSyncedDocument,
} from '../support/rules';

describe('prayerRequests', () => {
  const path = `users/${OWNER_ID}/prayerRequests/request1`;
  const values = {
    title: 'Surgery on Monday',
    details: 'a'.repeat(MAX_DETAILS_LENGTH),
    requestedForName: 'a'.repeat(MAX_NAME_LENGTH),
    osis: 'Ps.23.1',
  };
  const fields = {
    ...buildNewRequest({values, userId: OWNER_ID, now: 1}),
    answerNote: 'a'.repeat(MAX_NOTE_LENGTH),
    answeredAt: null,
    updates: {update1: {text: 'Home again', createdAt: 2}, update2: null},
  };

  testSyncedDocument({
    path,
    fields,
    invalidChanges: [
      {addedById: 'other'},
      {details: 'a'.repeat(MAX_DETAILS_LENGTH + 1)},
      {requestedForName: 'a'.repeat(MAX_NAME_LENGTH + 1)},
      {osis: 23},
      {visibility: 'everyone'},
      {audienceIds: 'group1'},
      {audienceIds: Array(MAX_AUDIENCE_SIZE + 1).fill('friend')},
      {status: 'closed'},
      {answerNote: 'a'.repeat(MAX_NOTE_LENGTH + 1)},
      {answeredAt: 'text'},
      {createdAt: 'text'},
      {updates: []},
    ],
  });

  test.each([
    ['a', 0, false],
    [' ', 3, false],
    ['a', 120, true],
    ['a', 121, false],
    ['祈', 120, true],
    ['祈', 121, false],
    ['🙏', 60, true],
    ['🙏', 61, false],
  ])(
    'the form and the rules agree that a title of %j × %i has validity %s',
    async (character, count, expected) => {
      const title = character.repeat(count);
      const data = addSyncFields({...fields, title});

      expect({
        form: requestSchema.safeParse({...values, title}).success,
        rules: await canWrite({userId: OWNER_ID, path, data}),
      }).toEqual({form: expected, rules: expected});
    },
  );
});

describe('prayerCommits', () => {
  testSyncedDocument({
    path: `users/${OWNER_ID}/prayerCommits/friend_request1`,
    fields: {
      requestOwnerId: 'friend',
      requestId: 'request1',
      userId: OWNER_ID,
      lastPrayedAt: 1,
      steppedBack: false,
    },
    invalidChanges: [
      {requestOwnerId: 'other'},
      {requestId: 'request2'},
      {userId: 'other'},
      {lastPrayedAt: 'text'},
      {steppedBack: 'no'},
    ],
    invalidChangesById: {
      _request1: {requestOwnerId: ''},
      friend_: {requestId: ''},
    },
  });
});

test.each([
  [{guidedPrayerCount: 50, guidedPrayerMinutes: 0}, true],
  [{guidedPrayerCount: 0}, false],
  [{guidedPrayerCount: 51}, false],
  [{guidedPrayerMinutes: 61}, false],
])('writing the user fields %j has permission %s', async (fields, expected) => {
  const path = `users/${OWNER_ID}`;
  const data = addSyncFields(fields);

  expect(await canWrite({userId: OWNER_ID, path, data})).toBe(expected);
});
