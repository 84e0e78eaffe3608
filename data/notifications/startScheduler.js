import {AppState} from 'react-native';

import {rebuildSchedule, SCHEDULE_COLLECTIONS} from './rebuildSchedule';

/**
 * Rebuilds the schedule now, and after each record change, delivery and change
 * of app state. Returns the function that stops it.
 */
export function startScheduler({services, store, userId}) {
  let isStopped = false;
  let isQueued = false;
  let rebuildChain = Promise.resolve();

  async function runRebuild(options) {
    isQueued = false;
    try {
      if (!isStopped) {
        await rebuildSchedule({services, store, userId, ...options});
      }
    } catch (error) {
      // Sign-out closes the store under a running rebuild.
      if (!isStopped) {
        services.crashReporter.recordError(error);
      }
    }
  }

  /** Any number of requests during a rebuild cause one more rebuild. */
  function requestRebuild(options) {
    if (!isQueued) {
      isQueued = true;
      rebuildChain = rebuildChain.then(() => runRebuild(options));
    }
  }

  // A force stop on Android cancels the alarms but leaves them listed as pending.
  requestRebuild({replacesUnchanged: true});
  const unsubscribeFromStore = store.subscribe(({collection, ids}) => {
    if (ids.length > 0 && SCHEDULE_COLLECTIONS.includes(collection)) {
      requestRebuild();
    }
  });
  const unsubscribeFromMessages = services.push.onMessage(() =>
    requestRebuild(),
  );
  const appStateSubscription = AppState.addEventListener('change', () =>
    requestRebuild(),
  );

  return () => {
    isStopped = true;
    unsubscribeFromStore();
    unsubscribeFromMessages();
    appStateSubscription.remove();
  };
}
