import {openLocalStore} from '../../../data/sync/localStore';
import {pullOnce} from '../../../data/sync/pullOnce';
import {createFakeClock} from '../../../dev/fakes/clock';
import {createFakeStorageOpener} from '../../../dev/fakes/storage';

test('a pull that the server never answers stops listening at the timeout', async () => {
  const store = await openLocalStore({
    storage: createFakeStorageOpener()('account'),
    clock: createFakeClock(),
  });
  const unsubscribe = jest.fn();

  await pullOnce({
    collections: ['notifications'],
    store,
    remoteStore: {watchRecords: () => unsubscribe},
    timeoutMs: 1,
  });

  expect(unsubscribe).toHaveBeenCalledTimes(1);
});
