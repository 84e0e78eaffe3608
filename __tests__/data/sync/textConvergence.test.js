import fc from 'fast-check';

import {adminFirestore} from '../../../dev/seed/admin.mjs';
import {createEntryRecord} from '../../../dev/seed/journalRecords.mjs';
import {createMember} from '../../../dev/seed/members.mjs';
import {
  addParagraph,
  readEntry,
  readRevisionBodies,
  saveAddition,
} from '../../support/journal';
import {createSyncDevice} from '../../support/syncDevice';
import {waitUntil} from '../../support/waitUntil';

const CLOCK_SKEWS_MS = [0, 5000, -3_600_000];
const TIMEOUT_MS = 240_000;

const stepArbitrary = fc.record({
  action: fc.oneof(
    fc.constant('type'),
    fc.constantFrom(
      'openEditor',
      'push',
      'goOffline',
      'goOnline',
      'restartApp',
    ),
  ),
  deviceIndex: fc.nat(CLOCK_SKEWS_MS.length - 1),
});

async function createAccount(deviceCount, text = 'Start') {
  const member = await createMember({
    records: {journalEntries: [createEntryRecord({text})]},
  });
  const devices = await Promise.all(
    CLOCK_SKEWS_MS.slice(0, deviceCount).map(async (skewMs) => {
      const device = await createSyncDevice(member);
      device.clock.advanceTime(skewMs);
      await device.waitForFirstPull('journalEntries');
      return device;
    }),
  );
  return {member, devices};
}

async function createOfflineAccount(text) {
  const account = await createAccount(2, text);
  await Promise.all(account.devices.map((device) => device.goOffline()));
  const [earlier, later] = account.devices;
  return {...account, earlier, later};
}

/** Pushes each device in order, waits until all equal the server, and returns its copy. */
async function synchronizeDevices({member, devices}) {
  for (const device of devices) {
    await device.goOnline();
    device.sync.flushQueue();
    await device.waitForEmptyQueue();
  }
  const user = adminFirestore.doc(`users/${member.uid}`);
  const entry = (
    await user.collection('journalEntries').doc('entry1').get()
  ).data();
  for (const device of devices) {
    await device.restartListeners();
    await device.waitForRecord(
      'journalEntries',
      'entry1',
      ({bodyHtml}) => bodyHtml === entry.bodyHtml,
    );
    await device.waitForEmptyQueue();
  }
  const {docs} = await user.collection('journalRevisions').get();
  const revisionBodies = docs.map((revision) => revision.get('bodyHtml'));
  for (const {store, restartListeners} of devices) {
    await restartListeners();
    await waitUntil(
      async () =>
        (await readRevisionBodies(store)).join() === revisionBodies.join(),
    );
  }
  return {entry, revisionBodies};
}

test.each([
  ['earlier', 'later'],
  ['later', 'earlier'],
])(
  'the later text wins and the other is a revision when the %s edit is pushed first',
  async (first, second) => {
    const account = await createOfflineAccount();
    await addParagraph(account.earlier.store, 'Earlier');
    await addParagraph(account.later.store, 'Later');

    const result = await synchronizeDevices({
      ...account,
      devices: [account[first], account[second]],
    });

    expect(result).toMatchObject({
      entry: {bodyHtml: '<p>Start</p><p>Later</p>'},
      revisionBodies: ['<p>Start</p><p>Earlier</p>'],
    });
  },
);

test('the push that overwrites a text saves its revision, although its author never reconnects', async () => {
  const {member, earlier, later} = await createOfflineAccount();
  await earlier.remoteStore.pushRecord(
    'journalEntries',
    await addParagraph(earlier.store, 'Earlier'),
  );
  await addParagraph(later.store, 'Later');

  const {revisionBodies} = await synchronizeDevices({member, devices: [later]});

  expect(revisionBodies).toEqual(['<p>Start</p><p>Earlier</p>']);
});

test('edits that alternate between devices create no revision', async () => {
  const account = await createAccount(2);
  const [first, second] = account.devices;

  for (const {store} of [first, second, first]) {
    await addParagraph(store, 'One');
    await addParagraph(store, 'Two');
    await synchronizeDevices(account);
  }

  expect(await readRevisionBodies(second.store)).toEqual([]);
});

test('an unchanged excerpt wins with its text', async () => {
  const account = await createOfflineAccount('a'.repeat(200));
  await account.earlier.store.saveRecord('journalEntries', 'entry1', {
    bodyHtml: 'Short',
    excerpt: 'Short',
    lineage: {},
  });
  const {excerpt} = await readEntry(account.later.store);
  await account.later.store.saveRecord('journalEntries', 'entry1', {
    bodyHtml: 'a'.repeat(300),
    excerpt,
    lineage: {},
  });

  const {entry} = await synchronizeDevices(account);

  expect(entry.excerpt).toBe(excerpt);
});

test('attachments added on two offline devices both stay', async () => {
  const account = await createOfflineAccount();
  for (const [index, {store}] of account.devices.entries()) {
    await store.saveRecord('journalEntries', 'entry1', {
      attachments: {[`photo${index}`]: {kind: 'image'}},
    });
  }

  const {entry} = await synchronizeDevices(account);

  expect(Object.keys(entry.attachments).sort()).toEqual(['photo0', 'photo1']);
});

test('text added offline stays in an entry that another device deleted', async () => {
  const account = await createOfflineAccount();
  await addParagraph(account.earlier.store, 'Added');
  await account.later.store.deleteRecord('journalEntries', 'entry1');

  const {entry} = await synchronizeDevices(account);

  expect(entry).toMatchObject({
    bodyHtml: '<p>Start</p><p>Added</p>',
    deletedAt: expect.any(Number),
  });
});

async function checkNoTextIsLost(steps) {
  const account = await createAccount(CLOCK_SKEWS_MS.length);
  const {devices} = account;
  const loadedEntries = await Promise.all(
    devices.map(({store}) => readEntry(store)),
  );
  const words = [];

  for (const {action, deviceIndex} of steps) {
    const device = devices[deviceIndex];
    devices.forEach(({clock}) => clock.advanceTime(1000));
    if (action === 'type') {
      words.push(`word${words.length}`);
      loadedEntries[deviceIndex] = await saveAddition(
        device.store,
        loadedEntries[deviceIndex],
        words.at(-1),
      );
    } else if (action === 'openEditor') {
      loadedEntries[deviceIndex] = await readEntry(device.store);
    } else if (action === 'push') {
      await device.remoteStore.pushRecord(
        'journalEntries',
        await readEntry(device.store),
      );
    } else {
      await device[action]();
    }
  }

  const {entry, revisionBodies} = await synchronizeDevices(account);
  const keptHtml = [entry.bodyHtml, ...revisionBodies].join('');
  expect(words.filter((word) => !keptHtml.includes(`<p>${word}</p>`))).toEqual(
    [],
  );
  await Promise.all(devices.map((device) => device.stopApp()));
}

test(
  'no word typed on three devices is lost through stale editors, offline periods and restarts',
  () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(stepArbitrary, {minLength: 30, maxLength: 40}),
        checkNoTextIsLost,
      ),
      {seed: 20270122, numRuns: 4, endOnFailure: true},
    ),
  TIMEOUT_MS,
);
