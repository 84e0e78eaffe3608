import {QueryClient} from '@tanstack/react-query';
import {signInWithEmailAndPassword} from 'firebase/auth';

import {createSessionManager} from '../../../data/session/sessionManager';
import {createFakeClock} from '../../../dev/fakes/clock';
import {createFakeCrashReporter} from '../../../dev/fakes/crashReporter';
import {createFakeFiles} from '../../../dev/fakes/files';
import {createFakeGoogleSignIn} from '../../../dev/fakes/googleSignIn';
import {openFakeMediaStore} from '../../../dev/fakes/mediaStore';
import {createFakeNetwork} from '../../../dev/fakes/network';
import {createFakeStorageOpener} from '../../../dev/fakes/storage';
import {adminAuth, adminFirestore} from '../../../dev/seed/admin.mjs';
import {createMember} from '../../../dev/seed/members.mjs';
import {createSignedInBackend, createTestBackend} from '../../support/backend';
import {HABIT_FIELDS} from '../../support/records';
import {waitUntil} from '../../support/waitUntil';

const stopFunctions = [];

function stopManagers() {
  return Promise.all(
    stopFunctions.splice(0).map((stopManager) => stopManager()),
  );
}

async function startManager(services, queryClient = new QueryClient()) {
  const manager = createSessionManager({services, queryClient});
  stopFunctions.push(manager.start());
  await waitUntil(() => manager.getState().status !== 'starting');
  return manager;
}

async function createSignedInDevice() {
  const member = await createMember();
  const services = {
    backend: await createSignedInBackend(member),
    clock: createFakeClock(),
    crashReporter: createFakeCrashReporter(),
    files: createFakeFiles(),
    googleSignIn: createFakeGoogleSignIn(),
    network: createFakeNetwork(),
    openMediaStore: openFakeMediaStore,
    openStorage: createFakeStorageOpener(),
  };
  const {auth} = services.backend;
  const queryClient = new QueryClient();
  const manager = await startManager(services, queryClient);
  await manager.openAccount(auth.currentUser);
  const storage = services.openStorage(`account-${member.uid}`);
  return {auth, manager, member, queryClient, services, storage};
}

function queueHabit({manager, services}) {
  services.network.setIsOnline(false);
  return manager
    .getState()
    .session.store.saveRecord('habits', 'habit1', HABIT_FIELDS);
}

afterEach(stopManagers);

test('the saved account opens while Auth is stalled', async () => {
  const {member, services} = await createSignedInDevice();
  await stopManagers();
  const backend = createTestBackend();
  jest.spyOn(backend.auth, 'onAuthStateChanged').mockReturnValue(() => {});

  const manager = await startManager({...services, backend});

  expect(manager.getState()).toMatchObject({
    status: 'signedIn',
    session: {userId: member.uid},
  });
});

test('signOut deletes the local records, the saved account and the credentials', async () => {
  const device = await createSignedInDevice();
  await queueHabit(device);

  await device.manager.signOut();

  expect(await device.storage.getAllKeys()).toEqual([]);
  expect(await device.services.openStorage('device').getAllKeys()).toEqual([]);
  expect(device.auth.currentUser).toBeNull();
});

test('the account stays signed out after signOut fails to delete its records', async () => {
  const {manager, services, storage} = await createSignedInDevice();
  jest.spyOn(storage, 'clear').mockRejectedValueOnce(new Error('Disk is full'));
  await expect(manager.signOut()).rejects.toThrow('Disk is full');
  await stopManagers();

  const restartedManager = await startManager(services);

  expect(restartedManager.getState().status).toBe('signedOut');
  expect(services.backend.auth.currentUser).toBeNull();
});

test('a change queued before credentials were revoked is pushed after the next sign-in', async () => {
  const {auth, manager, member, services} = await createSignedInDevice();
  await queueHabit({manager, services});
  await adminAuth.updateUser(member.uid, {disabled: true});
  await expect(auth.currentUser.reload()).rejects.toThrow('auth/user-disabled');
  await waitUntil(() => manager.getState().status === 'revoked');
  await adminAuth.updateUser(member.uid, {disabled: false});
  services.network.setIsOnline(true);

  const {user} = await signInWithEmailAndPassword(
    auth,
    member.email,
    member.password,
  );
  await manager.openAccount(user);

  const {store} = manager.getState().session;
  await waitUntil(() => store.listQueueEntries().length === 0);
  const habit = await adminFirestore
    .doc(`users/${member.uid}/habits/habit1`)
    .get();
  expect(habit.get('name')).toBe(HABIT_FIELDS.name);
});

test('revoked credentials empty the query cache', async () => {
  const {auth, member, queryClient, services} = await createSignedInDevice();
  queryClient.setQueryData(['assistantStatus'], {hasConsent: true});

  await adminAuth.updateUser(member.uid, {disabled: true});
  await expect(auth.currentUser.reload()).rejects.toThrow('auth/user-disabled');
  await waitUntil(
    async () =>
      (await services.openStorage('device').getAllKeys()).length === 0,
  );

  expect(queryClient.getQueryData(['assistantStatus'])).toBeUndefined();
});

test('signing in over newer storage requires an update and leaves it untouched', async () => {
  const {auth, manager, storage} = await createSignedInDevice();
  const user = auth.currentUser;
  await manager.signOut();
  await storage.setItem('storageVersion', '999');

  await manager.openAccount(user);

  expect(manager.getState().status).toBe('updateRequired');
  expect(await storage.getMany(await storage.getAllKeys())).toEqual({
    storageVersion: '999',
  });
});

test('a storage failure at start is reported', async () => {
  const {services, storage} = await createSignedInDevice();
  await stopManagers();
  const error = new Error('Database is locked');
  jest.spyOn(storage, 'getItem').mockRejectedValueOnce(error);

  const manager = await startManager(services);

  expect(manager.getState().status).toBe('failed');
  expect(services.crashReporter.errors).toEqual([error]);
});
