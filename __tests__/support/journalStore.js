import {openLocalStore} from '../../data/sync/localStore';
import {createFakeClock} from '../../dev/fakes/clock';
import {createFakeStorage} from '../../dev/fakes/storage';
import {buildNewEntry} from '../../logic/journal/entries';

/** Returns a local store that holds `entry1`, whose text is "Start". */
export async function openJournalStore() {
  const device = {storage: createFakeStorage(), clock: createFakeClock()};
  const store = await openLocalStore(device);
  const fields = buildNewEntry({
    date: '2027-01-22',
    createdAt: 1,
    html: 'Start',
  });
  const entry = await store.saveRecord('journalEntries', 'entry1', fields);
  return {...device, store, entry};
}
