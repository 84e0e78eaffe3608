import {Mutex} from 'async-mutex';

import {createTabCoordinator} from '../../services/browser/tabCoordinator';

function createFakeLockManager() {
  const mutexes = {};
  return {
    async request(name, {ifAvailable}, callback) {
      mutexes[name] ??= new Mutex();
      return ifAvailable && mutexes[name].isLocked()
        ? callback(null)
        : mutexes[name].runExclusive(() => callback({name}));
    },
  };
}

/** Returns the coordinators of two tabs. Their messages wait for `deliverMessages`. */
export function createTabPair() {
  const locks = createFakeLockManager();
  const deliveries = [];
  const channels = [1, 0].map((otherIndex) => ({
    postMessage: (data) =>
      deliveries.push(() => channels[otherIndex].onmessage({data})),
  }));
  return {
    tabCoordinators: channels.map((channel) =>
      createTabCoordinator({locks, channel}),
    ),
    deliverMessages: () =>
      deliveries.splice(0).forEach((deliverMessage) => deliverMessage()),
  };
}
