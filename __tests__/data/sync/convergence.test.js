import fc from 'fast-check';

import {adminFirestore} from '../../../dev/seed/admin.mjs';
import {createMember} from '../../../dev/seed/members.mjs';
import {HABIT_FIELDS} from '../../support/records';
import {createSyncDevice} from '../../support/syncDevice';

const HABIT_IDS = ['habit1', 'habit2'];
const CLOCK_SKEWS_MS = [0, -3_600_000, 5000];
const TIMEOUT_MS = 240_000;

const changesArbitrary = fc.oneof(
  fc.record({name: fc.string({minLength: 1, maxLength: 8})}),
  fc.record({targetPerDay: fc.integer({min: 1, max: 10})}),
  fc.record({deletedAt: fc.constantFrom(null, 1_900_000_000_000)}),
  fc
    .tuple(fc.integer({min: 10, max: 28}), fc.boolean())
    .map(([day, isPaused]) => ({pauseHistory: {[`2027-01-${day}`]: isPaused}})),
);

const stepArbitrary = fc.record({
  action: fc.oneof(
    {weight: 4, arbitrary: fc.constant('edit')},
    {
      weight: 3,
      arbitrary: fc.constantFrom('goOffline', 'goOnline', 'restartApp'),
    },
    {weight: 1, arbitrary: fc.constant('pushWithoutAcknowledgement')},
  ),
  deviceIndex: fc.nat(CLOCK_SKEWS_MS.length - 1),
  habitId: fc.constantFrom(...HABIT_IDS),
  changes: changesArbitrary,
  elapsedMs: fc.nat(3000),
});

/** Returns `{<path>: {version, value}}` for every versioned path of `record`. */
function getVersionedValues(record) {
  return Object.fromEntries(
    Object.entries(record.versions).map(([path, version]) => {
      const value = path
        .split('.')
        .reduce((parent, key) => parent[key], record);
      return [path, {version, value}];
    }),
  );
}

/** Returns the latest value of each path among all the copies that were ever saved. */
function getExpectedValues(savedRecords) {
  const entries = savedRecords
    .flatMap((record) => Object.entries(getVersionedValues(record)))
    .sort(([, first], [, second]) => (first.version < second.version ? -1 : 1));
  return Object.fromEntries(entries);
}

async function runStep(device, {action, habitId, changes}) {
  if (action === 'edit') {
    await device.store.saveRecord('habits', habitId, changes);
  } else if (action === 'pushWithoutAcknowledgement') {
    await device.remoteStore.pushRecord(
      'habits',
      await device.store.getRecord('habits', habitId),
    );
  } else {
    await device[action]();
  }
}

async function createDevices(member) {
  return Promise.all(
    CLOCK_SKEWS_MS.map(async (skewMs) => {
      const device = await createSyncDevice(member);
      device.clock.advanceTime(skewMs);
      await device.waitForFirstPull('habits');
      return device;
    }),
  );
}

async function checkConvergence(steps) {
  const habits = HABIT_IDS.map((id) => ({id, ...HABIT_FIELDS}));
  const member = await createMember({records: {habits}});
  const devices = await createDevices(member);
  const savedRecords = await devices[0].store.listRecords('habits');

  for (const step of steps) {
    const device = devices[step.deviceIndex];
    devices.forEach(({clock}) => clock.advanceTime(step.elapsedMs));
    await runStep(device, step);
    savedRecords.push(await device.store.getRecord('habits', step.habitId));
  }
  for (const device of devices) {
    await device.goOnline();
    await device.waitForEmptyQueue();
  }
  await Promise.all(devices.map((device) => device.restartListeners()));

  for (const habitId of HABIT_IDS) {
    const expectedValues = getExpectedValues(
      savedRecords.filter(({id}) => id === habitId),
    );
    const snapshot = await adminFirestore
      .doc(`users/${member.uid}/habits/${habitId}`)
      .get();
    const updatedAt = snapshot.get('updatedAt').toMillis();
    const deviceRecords = await Promise.all(
      devices.map((device) =>
        device.waitForRecord(
          'habits',
          habitId,
          (record) => record.updatedAt >= updatedAt,
        ),
      ),
    );
    for (const record of [snapshot.data(), ...deviceRecords]) {
      expect(getVersionedValues(record)).toEqual(expectedValues);
    }
  }
  await Promise.all(devices.map((device) => device.stopApp()));
}

test(
  'three devices converge on every latest edit through offline periods, restarts and repeated pushes',
  () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(stepArbitrary, {minLength: 25, maxLength: 40}),
        checkConvergence,
      ),
      {seed: 20270122, numRuns: 8, endOnFailure: true},
    ),
  TIMEOUT_MS,
);
