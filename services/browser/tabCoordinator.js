import {createEmitter} from '../../logic/events/emitter';

const LAST_TAB_KEY = 'lastTabIndex';

/** Resolves with the lowest unused index from `index`, and holds it until the tab closes. */
function acquireTabIndex(locks, index = 0) {
  return new Promise((resolve, reject) => {
    locks
      .request(`tab/${index}`, {ifAvailable: true}, (lock) => {
        resolve(lock ? index : acquireTabIndex(locks, index + 1));
        return lock && new Promise(() => {});
      })
      .catch(reject);
  });
}

/** Coordinates the tabs of one origin through a LockManager and a BroadcastChannel. */
export function createTabCoordinator({locks, channel}) {
  const tabIndexPromise = acquireTabIndex(locks);
  const emitter = createEmitter();
  channel.onmessage = ({data}) => emitter.emit(data);

  return {
    getTabIndex: () => tabIndexPromise,
    runExclusive: (lockName, operation) =>
      locks.request(lockName, {}, operation),

    /**
     * Resolves with whether another tab has used or cleared `storage` since this
     * tab's last claim. A message cannot tell this: it may arrive after the lock.
     */
    async claimStorage(storage) {
      const tabIndex = String(await tabIndexPromise);
      if ((await storage.getItem(LAST_TAB_KEY)) === tabIndex) {
        return false;
      }
      await storage.setItem(LAST_TAB_KEY, tabIndex);
      return true;
    },

    /** Sends `message` to the subscribers of `topic` in every other tab, in order. */
    publish: (topic, message) => channel.postMessage({topic, message}),
    subscribe: (topic, listener) =>
      emitter.subscribe((event) => {
        if (event.topic === topic) {
          listener(event.message);
        }
      }),
  };
}
