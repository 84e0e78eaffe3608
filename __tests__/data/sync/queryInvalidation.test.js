import {QueryClient, QueryObserver} from '@tanstack/react-query';

import {openLocalStore} from '../../../data/sync/localStore';
import {
  getRecordsQueryKey,
  invalidateQueriesOnChange,
} from '../../../data/sync/queryInvalidation';
import {createFakeClock} from '../../../dev/fakes/clock';
import {createFakeStorage} from '../../../dev/fakes/storage';
import {waitUntil} from '../../support/waitUntil';

const userId = 'ana';
let store;
let queryClient;

function observeLogs(idPrefix, queryFn) {
  const queryKey = getRecordsQueryKey({
    userId,
    collection: 'habitLogs',
    idPrefix,
  });
  const observer = new QueryObserver(queryClient, {
    queryKey,
    queryFn,
    staleTime: Infinity,
  });
  observer.subscribe(() => {});
  return observer;
}

beforeEach(async () => {
  store = await openLocalStore({
    storage: createFakeStorage(),
    clock: createFakeClock(),
  });
  queryClient = new QueryClient();
  invalidateQueriesOnChange({store, userId, queryClient});
});

test('a change does not refetch the queries of another ID prefix', async () => {
  const readLogs = jest.fn().mockResolvedValue([]);
  observeLogs('b_', readLogs);

  await store.saveRecord('habitLogs', 'a_2027-01-22', {count: 1});
  await waitUntil(() => !queryClient.isFetching());

  expect(readLogs).toHaveBeenCalledTimes(1);
});

test('a change during the first fetch reaches the query', async () => {
  const observer = observeLogs('a_', async () => {
    const logs = await store.listRecords('habitLogs', 'a_');
    await store.saveRecord('habitLogs', 'a_2027-01-22', {count: 1});
    return logs;
  });

  await waitUntil(() => !queryClient.isFetching());

  expect(observer.getCurrentResult().data).toHaveLength(1);
});
