import {createTestGroupReminder} from '../../../dev/seed/feed.mjs';
import {createTestGroup} from '../../../dev/seed/groups.mjs';
import {MAX_GROUP_REMINDER_COUNT} from '../../../functions/domain/reminders.js';
import {
  removeGroupReminder,
  saveGroupReminder,
} from '../../../functions/groupReminders/groupReminders.js';
import {groupReminderSchema} from '../../../functions/groupReminders/groupReminderSchemas.js';
import {createIsolatedFirestore} from '../../support/isolatedFirestore';

const NOW = Date.parse('2027-01-22T12:00Z');
const INPUT = {
  reminderId: 'supper',
  title: 'Supper',
  date: '2027-01-26',
  time: '18:30',
  timeZone: 'America/Chicago',
  repeat: 'weekly',
  days: [2],
  priority: 'normal',
};

const firestore = createIsolatedFirestore();
let groupId;

beforeEach(async () => {
  ({id: groupId} = await createTestGroup({
    firestore,
    hostId: 'host',
    cohostIds: ['cohost'],
    memberIds: ['member'],
  }));
});

function callHandler(handler, {userId = 'cohost', now = NOW, ...changes} = {}) {
  return handler({
    firestore,
    userId,
    now,
    input: {...INPUT, groupId, ...changes},
  });
}

async function readReminder() {
  return (
    await firestore.doc(`groups/${groupId}/reminders/supper`).get()
  ).data();
}

async function readMemberInbox() {
  const {docs} = await firestore
    .collection('users/member/notifications')
    .where('path', '==', `groups/${groupId}/reminders`)
    .get();
  return docs.map((item) => item.data());
}

function fillReminders(fields) {
  return Promise.all(
    Array.from({length: MAX_GROUP_REMINDER_COUNT}, () =>
      createTestGroupReminder({firestore, groupId, ...fields}),
    ),
  );
}

test.each(['host', 'cohost'])(
  'user %s schedules a reminder',
  async (userId) => {
    await callHandler(saveGroupReminder, {userId});

    expect(await readReminder()).toMatchObject({
      authorId: userId,
      title: 'Supper',
      dueAt: '2027-01-26T18:30',
      timeZone: 'America/Chicago',
    });
  },
);

test('a new reminder reaches the inbox of a member', async () => {
  await callHandler(saveGroupReminder);

  expect(await readMemberInbox()).toMatchObject([
    {type: 'reminder', preview: 'Supper'},
  ]);
});

test.each([
  [{title: 'Dinner'}, NOW],
  [{time: '19:00'}, NOW + 1],
  [{days: [2, 4]}, NOW + 1],
])('the edit %j leaves scheduledAt at %d', async (changes, expectedTime) => {
  await callHandler(saveGroupReminder);

  await callHandler(saveGroupReminder, {...changes, now: NOW + 1});

  expect((await readReminder()).scheduledAt).toBe(expectedTime);
});

test('removal leaves only a tombstone', async () => {
  await callHandler(saveGroupReminder);

  await callHandler(removeGroupReminder);

  expect(await readReminder()).toEqual({
    clearedAt: NOW,
    updatedAt: expect.anything(),
  });
  expect(await readMemberInbox()).toEqual([]);
});

test.each([
  [saveGroupReminder, 'member', 'role-required'],
  [saveGroupReminder, 'stranger', 'not-a-member'],
  [removeGroupReminder, 'member', 'role-required'],
  [removeGroupReminder, 'stranger', 'not-a-member'],
])('%p refuses user %s with %s', async (handler, userId, reason) => {
  await expect(callHandler(handler, {userId})).rejects.toMatchObject({
    details: {reason},
  });
});

test('an edit of a removed reminder is refused', async () => {
  await callHandler(removeGroupReminder);

  await expect(callHandler(saveGroupReminder)).rejects.toMatchObject({
    details: {reason: 'reminder-not-found'},
  });
});

test('a reminder beyond the limit is refused', async () => {
  await fillReminders();

  await expect(callHandler(saveGroupReminder)).rejects.toMatchObject({
    details: {reason: 'reminder-limit', limit: MAX_GROUP_REMINDER_COUNT},
  });
});

test('past one-time reminders do not count toward the limit', async () => {
  await fillReminders({repeat: 'once'});

  await callHandler(saveGroupReminder);

  expect((await readReminder()).title).toBe('Supper');
});

test.each([
  [{}, true],
  [{timeZone: 'Mars/Olympus'}, false],
  [{time: '18:30:15'}, false],
  [{date: '2027-02-30'}, false],
  [{days: []}, false],
  [{title: ' '}, false],
])('the schema accepts %j: %s', (changes, isExpected) => {
  expect(
    groupReminderSchema.safeParse({...INPUT, groupId, ...changes}).success,
  ).toBe(isExpected);
});
