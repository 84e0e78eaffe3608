/**
 * A store caches its storage, so two open ones would overwrite each other's
 * records. The session and background fetch therefore share one.
 */
import {Mutex} from 'async-mutex';

import {openLocalStore} from '../sync/localStore';

const entryByServices = new WeakMap();
const mutex = new Mutex();

async function replaceStore(services, userId) {
  await entryByServices.get(services)?.store.close();
  entryByServices.delete(services);
  const store = await openLocalStore({
    storage: openAccountStorage(services, userId),
    clock: services.clock,
    tabCoordinator: services.tabCoordinator,
  });
  entryByServices.set(services, {userId, store});
  return store;
}

export function openAccountStorage(services, userId) {
  return services.openStorage(`account-${userId}`);
}

/** Opens a new store for a session, and closes any earlier one. */
export function openAccountStore(services, userId) {
  return mutex.runExclusive(() => replaceStore(services, userId));
}

/** Resolves the open store of `userId`, or opens one. */
export function getAccountStore(services, userId) {
  return mutex.runExclusive(() => {
    const entry = entryByServices.get(services);
    return entry?.userId === userId
      ? entry.store
      : replaceStore(services, userId);
  });
}

export function closeAccountStore(services, store) {
  if (entryByServices.get(services)?.store === store) {
    entryByServices.delete(services);
  }
  return store.close();
}
