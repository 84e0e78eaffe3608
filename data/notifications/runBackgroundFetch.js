import {disableNetwork, enableNetwork} from 'firebase/firestore';

import {pullConversations} from '../chat/conversations';
import {openSavedAccount} from '../session/savedAccount';
import {pullOnce} from '../sync/pullOnce';
import {createRemoteStore} from '../sync/remoteStore';
import {announceInbox, INBOX_COLLECTIONS} from './announceInbox';
import {rebuildSchedule, SCHEDULE_COLLECTIONS} from './rebuildSchedule';

/** iOS ends a background fetch after 30 seconds. */
const PULL_TIMEOUT_MS = 15_000;

/** Pulls the signed-in account's changes, rebuilds the schedule and announces the inbox. Needs no React tree. */
export async function runBackgroundFetch(services) {
  const {backend, network} = services;
  const account = await openSavedAccount(services);
  if (!account) {
    return;
  }
  const {store, userId} = account;
  if (network.getIsOnline()) {
    // After a suspension, Firestore reports its last results as current until its stream restarts.
    await disableNetwork(backend.firestore);
    await enableNetwork(backend.firestore);
    await Promise.all([
      pullOnce({
        collections: [
          ...new Set([...SCHEDULE_COLLECTIONS, ...INBOX_COLLECTIONS]),
        ],
        store,
        remoteStore: createRemoteStore({...backend, userId}),
        timeoutMs: PULL_TIMEOUT_MS,
      }),
      // It rejects after 10 s without an answer, which must not prevent the steps below.
      pullConversations({firestore: backend.firestore, store, userId}).catch(
        (error) =>
          services.crashReporter.log(
            `pullConversations rejected with code ${error.code}`,
          ),
      ),
    ]);
  }
  await rebuildSchedule({services, store, userId});
  await announceInbox({services, store, userId});
}
