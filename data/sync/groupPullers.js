import {listSchemas} from '@streamside/functions/domain/collections';
import {isLiveRecord} from '@streamside/functions/domain/records';
import {Mutex} from 'async-mutex';

import {startPuller} from './puller';

export const MEMBERSHIP_COLLECTION = 'groupMemberships';

/**
 * Runs one puller per `group` collection and membership, and removes a group's
 * records from the device when its membership ends. `options` are those of
 * `startPuller`, without `collection` and `groupId`.
 */
export async function startGroupPullers(options) {
  const {store, onChange} = options;
  const collections = listSchemas()
    .filter(({scope}) => scope === 'group')
    .map(({name}) => name);
  const mutex = new Mutex();
  const pullersByGroupId = new Map();
  let pendingUpdateCount = 0;
  let hasFailed = false;
  let isStopped = false;

  async function startGroup(groupId) {
    const pullers = pullersByGroupId.get(groupId) ?? new Map();
    pullersByGroupId.set(groupId, pullers);
    for (const collection of collections.filter((name) => !pullers.has(name))) {
      const puller = await startPuller({...options, collection, groupId});
      pullers.set(collection, puller);
      if (isStopped) {
        puller.stop();
      }
    }
  }

  async function removeGroup(groupId) {
    pullersByGroupId.get(groupId)?.forEach((puller) => puller.stop());
    pullersByGroupId.delete(groupId);
    for (const collection of collections) {
      await store.removeGroupRecords(collection, groupId);
    }
  }

  async function applyMemberships() {
    for (const membership of await store.listRecords(MEMBERSHIP_COLLECTION)) {
      if (isLiveRecord(membership)) {
        await startGroup(membership.id);
      } else {
        await removeGroup(membership.id);
      }
    }
  }

  /** A storage failure is reported by `listStatuses` and repeated by `retryIfFailed`. */
  async function updatePullers() {
    pendingUpdateCount += 1;
    try {
      await mutex.runExclusive(applyMemberships);
      hasFailed = false;
    } catch {
      hasFailed = true;
    }
    pendingUpdateCount -= 1;
    onChange();
  }

  function listPullers() {
    return [...pullersByGroupId.values()].flatMap((pullers) => [
      ...pullers.values(),
    ]);
  }

  function getGroupStatus(collection, groupId) {
    const puller = pullersByGroupId.get(groupId)?.get(collection);
    return puller?.getStatus() ?? (hasFailed ? 'failed' : 'loading');
  }

  const unsubscribe = store.subscribe(({collection}) => {
    if (collection === MEMBERSHIP_COLLECTION) {
      updatePullers();
    }
  });
  await updatePullers();

  return {
    getGroupStatus,

    /** Returns the status of `collection` in every group, started or about to start. */
    listStatuses: (collection) => [
      ...(hasFailed ? ['failed'] : []),
      ...(pendingUpdateCount > 0 ? ['loading'] : []),
      ...[...pullersByGroupId.keys()].map((groupId) =>
        getGroupStatus(collection, groupId),
      ),
    ],

    retryIfFailed() {
      listPullers().forEach((puller) => puller.retryIfFailed());
      if (hasFailed) {
        updatePullers();
      }
    },

    stop() {
      isStopped = true;
      unsubscribe();
      listPullers().forEach((puller) => puller.stop());
    },
  };
}
