import {startPusher} from '../../../data/sync/pusher';
import {createFakeNetwork} from '../../../dev/fakes/network';
import {addParagraph} from '../../support/journal';
import {openJournalStore} from '../../support/journalStore';

const PUSH_DURATION_MS = 100;

let store;
let pusher;
let pushRecord;

beforeEach(async () => {
  jest.useFakeTimers();
  ({store} = await openJournalStore());
  pushRecord = jest.fn(
    (_collection, record) =>
      new Promise((resolve) => setTimeout(resolve, PUSH_DURATION_MS, record)),
  );
  pusher = startPusher({
    store,
    remoteStore: {pushRecord},
    network: createFakeNetwork(),
  });
  await jest.runAllTimersAsync();
  pushRecord.mockClear();
});

afterEach(() => {
  pusher.stop();
  jest.useRealTimers();
});

test('a minute of changes to an entry is pushed four times', async () => {
  for (let second = 0; second < 60; second += 1) {
    await addParagraph(store, 'More');
    await jest.advanceTimersByTimeAsync(1000);
  }
  await jest.runAllTimersAsync();

  expect(pushRecord).toHaveBeenCalledTimes(4);
});

test('a flush during a push sends the next change without the delay', async () => {
  await addParagraph(store, 'First');
  pusher.flushQueue();
  await jest.advanceTimersByTimeAsync(PUSH_DURATION_MS / 2);
  await addParagraph(store, 'Second');

  pusher.flushQueue();
  await jest.advanceTimersByTimeAsync(2 * PUSH_DURATION_MS);

  expect(store.listQueueEntries()).toEqual([]);
});
