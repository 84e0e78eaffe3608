import {openLocalStore} from '../../data/sync/localStore';
import {createFakeClock} from '../../dev/fakes/clock';
import {createFakeStorage} from '../../dev/fakes/storage';
import {createHabitFixture} from './habits';

/** Returns a newly opened local store that holds the habit of `definition` and its logs. */
export async function openHabitStore(definition = {}) {
  const {habit, logs, counts} = createHabitFixture(definition);
  const device = {storage: createFakeStorage(), clock: createFakeClock()};
  const seedStore = await openLocalStore(device);
  await seedStore.mergeRemoteRecords('habits', [habit]);
  await seedStore.mergeRemoteRecords('habitLogs', logs);
  return {...device, store: await openLocalStore(device), habit, counts};
}
