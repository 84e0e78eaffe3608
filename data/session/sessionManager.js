import {onAuthStateChanged, signOut} from 'firebase/auth';

import {createEmitter} from '../../logic/events/emitter';
import {singleTabCoordinator} from '../../services/singleTabCoordinator';
import {callFunction} from '../backend/callFunction';
import {NewerStorageError} from '../sync/storageUpgrades';
import {openSession} from './openSession';

export const ACCOUNT_KEY = 'signedInAccount';
const STATUS_TOPIC = 'sessionStatus';

/**
 * Tracks which account is open on this device. Its state is `{status, session}`,
 * with the status `starting`, `signedOut`, `revoked`, `deleted`, `signedIn`,
 * `updateRequired` or `failed`.
 */
export function createSessionManager({services, queryClient}) {
  const {auth} = services.backend;
  const {tabCoordinator = singleTabCoordinator} = services;
  const deviceStorage = services.openStorage('device');
  const emitter = createEmitter();
  let state = {status: 'starting', session: null};

  function setState(status, session = null) {
    state = {status, session};
    emitter.emit();
  }

  /** Ends the session and keeps the account's records on the device. */
  async function closeSession(status = 'signedOut') {
    const {session} = state;
    setState(status);
    await queryClient.cancelQueries();
    await session?.close();
    // Some keys name no account, so the next account must not find these results.
    queryClient.removeQueries();
  }

  /**
   * Opens the saved account without waiting for Auth, whose first state can
   * take a minute on a stalled connection.
   */
  async function restoreSession() {
    try {
      const account = JSON.parse(await deviceStorage.getItem(ACCOUNT_KEY));
      if (account) {
        setState(
          'signedIn',
          await openSession({account, services, queryClient}),
        );
      } else {
        setState('signedOut');
      }
    } catch (error) {
      if (error instanceof NewerStorageError) {
        setState('updateRequired');
      } else {
        services.crashReporter.recordError(error);
        setState('failed');
      }
    }
  }

  /** Erases the records of a revoked `session` if its account was deleted. */
  async function eraseIfDeleted({userId, deleteLocalData}) {
    const {isDeleted} = await callFunction(
      services.backend,
      'getAccountStatus',
      {userId},
    );
    if (isDeleted) {
      await deleteLocalData();
      if (state.status === 'revoked') {
        setState('deleted');
      }
    }
  }

  /** Opens the account that another tab signed in to, once Auth has it here too. */
  async function followSignIn() {
    const account = JSON.parse(await deviceStorage.getItem(ACCOUNT_KEY));
    const isSignedOut = ['signedOut', 'revoked'].includes(state.status);
    if (isSignedOut && account && account.userId === auth.currentUser?.uid) {
      setState('starting');
      await restoreSession();
    }
  }

  async function handleOtherTabStatus(status) {
    if (status === 'signedIn') {
      await followSignIn();
    } else {
      await closeSession(status);
    }
  }

  /** Revoked credentials lead to sign-in, after which the queue is pushed. */
  async function handleAuthState() {
    const {session} = state;
    if (session && auth.currentUser?.uid !== session.userId) {
      await closeSession('revoked');
      await deviceStorage.removeItem(ACCOUNT_KEY);
      await eraseIfDeleted(session).catch(services.crashReporter.recordError);
    } else if (!session && auth.currentUser) {
      await followSignIn().catch(services.crashReporter.recordError);
    }
  }

  return {
    subscribe: emitter.subscribe,
    getState: () => state,
    restoreSession,
    acknowledgeDeletion: () => setState('signedOut'),

    /** Restores the saved session and returns the function that stops the manager. */
    start() {
      const subscription = restoreSession().then(() =>
        onAuthStateChanged(auth, handleAuthState),
      );
      const unsubscribeFromTabs = tabCoordinator.subscribe(
        STATUS_TOPIC,
        handleOtherTabStatus,
      );
      return async () => {
        unsubscribeFromTabs();
        const unsubscribe = await subscription;
        unsubscribe();
        await closeSession();
      };
    },

    /** Opens the account of the Auth `user`; `userFields` are saved before it shows. */
    async openAccount(user, userFields = {}) {
      const account = {userId: user.uid, email: user.email};
      let session;
      try {
        session = await openSession({account, services, queryClient});
        await session.store.saveRecord('users', user.uid, userFields);
        await deviceStorage.setItem(ACCOUNT_KEY, JSON.stringify(account));
        setState('signedIn', session);
        tabCoordinator.publish(STATUS_TOPIC, 'signedIn');
      } catch (error) {
        await session?.close();
        if (!(error instanceof NewerStorageError)) {
          throw error;
        }
        setState('updateRequired');
      }
    },

    /** Signs out and deletes everything that the account keeps on this device. */
    async signOut(status = 'signedOut') {
      const {session} = state;
      if (!session) {
        return;
      }
      tabCoordinator.publish(STATUS_TOPIC, status);
      await closeSession(status);
      try {
        await session.deleteLocalData();
      } finally {
        // After a failed deletion, the next start must not reopen the account.
        await deviceStorage.removeItem(ACCOUNT_KEY);
        await signOut(auth);
        await services.googleSignIn.signOut();
      }
    },
  };
}
