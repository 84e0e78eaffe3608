import {DAY_MS, MINUTE_MS} from '@streamside/functions/domain/durations';

import {createRemoteStore} from '../../../data/sync/remoteStore';
import {adminFirestore} from '../../../dev/seed/admin.mjs';
import {
  createSyncedDocument,
  writeRecords,
} from '../../../dev/seed/documents.mjs';
import {createMember} from '../../../dev/seed/members.mjs';
import {createSignedInBackend} from '../../support/backend';
import {HABIT_FIELDS} from '../../support/records';
import {createSyncDevice} from '../../support/syncDevice';
import {waitUntil} from '../../support/waitUntil';

const LOG_ID = 'habit1_2027-01-22';
const LOG_FIELDS = {habitId: 'habit1', date: '2027-01-22', count: 1};

function createHabit(id, fields) {
  return {id, ...HABIT_FIELDS, ...fields};
}

/** Commits habits in one batch, four minutes after their `updatedAt`. */
function writeLateHabits(member, ids) {
  const updatedAt = Date.now() - 4 * MINUTE_MS;
  const batch = adminFirestore.batch();
  for (const id of ids) {
    batch.set(
      adminFirestore.doc(`users/${member.uid}/habits/${id}`),
      createSyncedDocument('habits', {...HABIT_FIELDS, updatedAt}),
    );
  }
  return batch.commit();
}

function readServerDocument(member, path) {
  return adminFirestore.doc(`users/${member.uid}/${path}`).get();
}

describe('push', () => {
  test('a change made offline survives a restart and reaches a second device', async () => {
    const member = await createMember();
    const phone = await createSyncDevice(member);
    const tablet = await createSyncDevice(member);
    await tablet.waitForFirstPull('habitLogs');
    await phone.goOffline();
    await phone.store.saveRecord('habitLogs', LOG_ID, LOG_FIELDS);

    await phone.restartApp();
    await phone.goOnline();

    expect(await tablet.waitForRecord('habitLogs', LOG_ID)).toMatchObject(
      LOG_FIELDS,
    );
  });

  test('an earlier edit that is pushed last does not replace a later one', async () => {
    const member = await createMember({
      records: {habits: [createHabit('habit1')]},
    });
    const phone = await createSyncDevice(member);
    const tablet = await createSyncDevice(member, {clock: phone.clock});
    await Promise.all(
      [phone, tablet].map((device) => device.waitForFirstPull('habits')),
    );
    await phone.goOffline();
    await phone.store.saveRecord('habits', 'habit1', {name: 'Earlier'});
    phone.clock.advanceTime(MINUTE_MS);
    await tablet.store.saveRecord('habits', 'habit1', {name: 'Later'});
    await tablet.waitForEmptyQueue();

    await phone.goOnline();
    await phone.waitForEmptyQueue();

    expect(
      (await readServerDocument(member, 'habits/habit1')).get('name'),
    ).toBe('Later');
  });

  test('a restart between a push and its acknowledgement writes nothing twice', async () => {
    const member = await createMember();
    const phone = await createSyncDevice(member);
    await phone.goOffline();
    const log = await phone.store.saveRecord('habitLogs', LOG_ID, LOG_FIELDS);
    await phone.remoteStore.pushRecord('habitLogs', log);
    const firstDocument = await readServerDocument(
      member,
      `habitLogs/${LOG_ID}`,
    );

    await phone.restartApp();
    await phone.goOnline();
    await phone.waitForEmptyQueue();

    const finalDocument = await readServerDocument(
      member,
      `habitLogs/${LOG_ID}`,
    );
    expect(finalDocument.data()).toEqual(firstDocument.data());
  });

  test('a push that fails is retried', async () => {
    const member = await createMember();
    const phone = await createSyncDevice(member);
    jest
      .spyOn(phone.remoteStore, 'pushRecord')
      .mockRejectedValueOnce({code: 'unavailable'});

    await phone.store.saveRecord('habitLogs', LOG_ID, LOG_FIELDS);
    await phone.waitForEmptyQueue();

    expect(
      (await readServerDocument(member, `habitLogs/${LOG_ID}`)).get('count'),
    ).toBe(1);
  });

  test('a refused record stays pending and blocks no other', async () => {
    const phone = await createSyncDevice(await createMember());

    await phone.store.saveRecord('habits', 'invalid', {name: ''});
    await phone.store.saveRecord('habitLogs', LOG_ID, LOG_FIELDS);
    await waitUntil(() =>
      phone.sync.listPendingEntries().every((entry) => entry.isRefused),
    );

    expect(phone.sync.listPendingEntries()).toEqual([
      {collection: 'habits', id: 'invalid', isRefused: true},
    ]);
  });

  test('listPendingEntries returns the same array while the queue is unchanged', async () => {
    const phone = await createSyncDevice(await createMember());
    await phone.goOffline();
    await phone.store.saveRecord('habitLogs', LOG_ID, LOG_FIELDS);
    const entries = phone.sync.listPendingEntries();

    await phone.store.saveRecord('habitLogs', LOG_ID, {count: 2});

    expect(phone.sync.listPendingEntries()).toBe(entries);
  });

  test('a push keeps a plan that the server set while the device was offline', async () => {
    const member = await createMember();
    const userReference = adminFirestore.doc(`users/${member.uid}`);
    const phone = await createSyncDevice(member);
    await phone.waitForFirstPull('users');
    await phone.goOffline();
    await userReference.update({plan: 'host', updatedAt: new Date()});
    const user = await phone.store.saveRecord('users', member.uid, {
      displayName: 'Ana Ruiz',
    });

    await phone.remoteStore.pushRecord('users', user);

    expect((await userReference.get()).data()).toMatchObject({
      plan: 'host',
      displayName: 'Ana Ruiz',
    });
  });

  test('a push keeps a plan that an operator set without changing updatedAt', async () => {
    const member = await createMember();
    const userReference = adminFirestore.doc(`users/${member.uid}`);
    const phone = await createSyncDevice(member);
    await phone.waitForFirstPull('users');
    await phone.goOffline();
    await userReference.update({plan: 'organization'});
    const user = await phone.store.saveRecord('users', member.uid, {
      displayName: 'Ana Ruiz',
    });

    await phone.remoteStore.pushRecord('users', user);

    expect((await userReference.get()).data()).toMatchObject({
      plan: 'organization',
      displayName: 'Ana Ruiz',
    });
  });
});

describe('pull', () => {
  const updatedAt = Date.parse('2026-06-01T12:00:00Z');

  test('pages through records that share one updatedAt', async () => {
    const habits = [...'abcdefg'].map((id) => createHabit(id, {updatedAt}));
    const phone = await createSyncDevice(
      await createMember({records: {habits}}),
      {pageSize: 3},
    );

    await phone.waitForFirstPull('habits');

    expect(await phone.store.listRecords('habits')).toHaveLength(7);
  });

  test('finds a record that committed late, inside the overlap', async () => {
    const member = await createMember({
      records: {habits: [createHabit('first')]},
    });
    const phone = await createSyncDevice(member);
    await phone.waitForFirstPull('habits');
    await phone.stopApp();
    await writeLateHabits(member, ['late']);

    await phone.startApp();

    expect(await phone.waitForRecord('habits', 'late')).toMatchObject(
      HABIT_FIELDS,
    );
  });

  test('finds a record that committed late, after the clock jumped forward', async () => {
    const member = await createMember({
      records: {habits: [createHabit('first')]},
    });
    const phone = await createSyncDevice(member);
    await phone.waitForFirstPull('habits');
    phone.clock.advanceTime(DAY_MS);
    await writeLateHabits(member, ['beforeStop']);
    await phone.waitForRecord('habits', 'beforeStop');
    await phone.stopApp();
    await writeLateHabits(member, ['afterStop']);

    await phone.startApp();

    expect(await phone.waitForRecord('habits', 'afterStop')).toMatchObject(
      HABIT_FIELDS,
    );
  });

  test('finds more late records than a page holds', async () => {
    const habits = [...'abcd'].map((id) => createHabit(id));
    const member = await createMember({records: {habits}});
    const phone = await createSyncDevice(member, {pageSize: 3});
    await phone.waitForFirstPull('habits');

    await writeLateHabits(member, [...'wxyz']);
    await phone.waitForRecord('habits', 'z');

    expect(await phone.store.listRecords('habits')).toHaveLength(8);
  });

  test('finds a record that committed late, inside the first of three pages', async () => {
    const habits = [...'abcdefg'].map((id) => createHabit(id));
    const member = await createMember({records: {habits}});
    const phone = await createSyncDevice(member, {pageSize: 3});
    await phone.waitForFirstPull('habits');

    await writeLateHabits(member, ['late']);

    expect(await phone.waitForRecord('habits', 'late')).toMatchObject(
      HABIT_FIELDS,
    );
  });

  test('reads each record once when all are older than the overlap', async () => {
    const habits = [...'abcdefg'].map((id) => createHabit(id, {updatedAt}));
    const member = await createMember({records: {habits}});
    const remoteStore = createRemoteStore({
      ...(await createSignedInBackend(member)),
      userId: member.uid,
      pageSize: 3,
    });
    const onRecords = jest.fn();

    const unsubscribe = remoteStore.watchRecords({
      collection: 'habits',
      startTime: 0,
      onRecords,
    });
    await waitUntil(() => onRecords.mock.lastCall?.[1]?.isComplete);
    unsubscribe();

    expect(onRecords.mock.calls.flatMap(([records]) => records)).toHaveLength(
      7,
    );
  });

  test('settles the cursor in a first pull of records older than the ID token', async () => {
    const member = await createMember({
      user: {updatedAt},
      records: {habits: [createHabit('old', {updatedAt})]},
    });
    const phone = await createSyncDevice(member);

    await phone.waitForFirstPull('habits');

    expect(await phone.store.getCursor('habits')).toMatchObject({
      time: updatedAt,
      isSettled: true,
    });
  });

  test('settles the cursor once the user document is past the overlap', async () => {
    const member = await createMember({
      user: {updatedAt: Date.now() + DAY_MS},
    });
    const phone = await createSyncDevice(member);
    await phone.waitForFirstPull('users');
    await phone.waitForFirstPull('habits');

    await writeRecords(member.uid, {habits: [createHabit('habit1')]});
    const cursor = await waitUntil(async () => {
      const savedCursor = await phone.store.getCursor('habits');
      return savedCursor?.time > 0 && savedCursor;
    });

    expect(cursor.isSettled).toBe(true);
  });

  test('fetches records again after they could not be saved', async () => {
    const member = await createMember();
    const phone = await createSyncDevice(member);
    await phone.waitForFirstPull('habits');
    const {setMany} = phone.storage;
    const failingSetMany = jest.fn().mockRejectedValue(new Error('disk full'));
    phone.storage.setMany = failingSetMany;
    await writeRecords(member.uid, {habits: [createHabit('habit1')]});
    await waitUntil(() =>
      failingSetMany.mock.calls.some(
        ([entries]) => entries['records/habits/h'],
      ),
    );

    phone.storage.setMany = setMany;

    expect(await phone.waitForRecord('habits', 'habit1')).toMatchObject(
      HABIT_FIELDS,
    );
  });

  test('starting offline keeps the stored records', async () => {
    const phone = await createSyncDevice(
      await createMember({records: {habits: [createHabit('habit1')]}}),
    );
    await phone.waitForFirstPull('habits');
    await phone.goOffline();

    await phone.restartApp();

    expect(await phone.store.listRecords('habits')).toHaveLength(1);
  });
});
