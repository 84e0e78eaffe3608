import {randomUUID} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {posix} from 'node:path';

import {initializeTestEnvironment} from '@firebase/rules-unit-testing';
import {initializeApp} from 'firebase/app';
import {
  collection,
  connectFirestoreEmulator,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  getFirestore,
  serverTimestamp,
  setDoc,
  setLogLevel,
  writeBatch,
} from 'firebase/firestore/lite';

export const OWNER_ID = 'owner';
export const SIGNED_OUT = null;

// The tests clear their project, so no other run may share it.
const PROJECT_ID = `demo-rules-${randomUUID().slice(0, 8)}`;
// The emulator applies no rules to a request with this token.
const ADMIN_TOKEN = 'owner';
const CLAIMS_BY_USER_ID = {
  editor: {editor: true},
  moderator: {moderator: true},
};

/** The Lite SDK sends each operation as one HTTP request, and opens no stream. */
function createFirestore(mockUserToken) {
  const app = initializeApp({projectId: PROJECT_ID}, randomUUID());
  const firestore = getFirestore(app);
  const [host, port] = process.env.FIRESTORE_EMULATOR_HOST.split(':');
  connectFirestoreEmulator(firestore, host, Number(port), {mockUserToken});
  return firestore;
}

const adminFirestore = createFirestore(ADMIN_TOKEN);
const firestoreByUserId = new Map([[SIGNED_OUT, createFirestore()]]);

/** Declares the hooks that load `firestore.rules` and clear the project after each test. */
export function setUpRulesProject() {
  let environment;
  beforeAll(async () => {
    // The SDK logs a warning for each of the denials that these tests expect.
    setLogLevel('error');
    environment = await initializeTestEnvironment({
      projectId: PROJECT_ID,
      firestore: {rules: readFileSync('firestore.rules', 'utf8')},
    });
  });
  afterEach(() => environment.clearFirestore());
  afterAll(() => environment.cleanup());
}

/** Returns the Firestore client of `userId`, or of a signed-out client. */
export function getFirestoreAs(userId) {
  if (!firestoreByUserId.has(userId)) {
    const token = {sub: userId, ...CLAIMS_BY_USER_ID[userId]};
    firestoreByUserId.set(userId, createFirestore(token));
  }
  return firestoreByUserId.get(userId);
}

/** Writes documents as the server does, without rules. */
export function seedDocuments(dataByPath) {
  const batch = writeBatch(adminFirestore);
  for (const [path, data] of Object.entries(dataByPath)) {
    batch.set(doc(adminFirestore, path), data);
  }
  return batch.commit();
}

export function seedDocument(path, data) {
  return seedDocuments({[path]: data});
}

export function deleteDocument(path) {
  return deleteDoc(doc(adminFirestore, path));
}

export function addSyncFields(fields) {
  return {versions: {}, updatedAt: serverTimestamp(), ...fields};
}

/** Returns whether the rules allow `request`. Any other failure is thrown. */
export async function isAllowed(request) {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code !== 'permission-denied') {
      throw error;
    }
    return false;
  }
}

export function canGet(userId, path) {
  return isAllowed(getDoc(doc(getFirestoreAs(userId), path)));
}

export function canWrite({userId, path, data}) {
  return isAllowed(setDoc(doc(getFirestoreAs(userId), path), data));
}

/** Tries create, get, list, update and delete on `path`, and returns those allowed. */
export async function listAllowedOperations({userId, path, data}) {
  const firestore = getFirestoreAs(userId);
  const reference = doc(firestore, path);
  const results = {create: await canWrite({userId, path, data})};
  await seedDocument(path, data);
  results.get = await canGet(userId, path);
  results.list = await isAllowed(
    getDocs(collection(firestore, reference.parent.path)),
  );
  results.update = await canWrite({userId, path, data});
  results.delete = await isAllowed(deleteDoc(reference));
  return Object.keys(results).filter((operation) => results[operation]);
}

/** Declares a test of all five operations for the owner, another user and a signed-out client. */
export function testAccess({path, data, owner = [], otherUser = []}) {
  test.each([
    ['the owner', owner, OWNER_ID],
    ['another user', otherUser, 'other'],
    ['a signed-out client', [], SIGNED_OUT],
  ])('%s is allowed %j', async (_client, expectedOperations, userId) => {
    expect(await listAllowedOperations({userId, path, data})).toEqual(
      expectedOperations,
    );
  });
}

/**
 * Declares the tests of an owner-written synced document. `fields` are valid,
 * and each of `invalidChanges` makes them invalid. For an ID that is derived
 * from fields, `invalidChangesById` has the changes that need another ID.
 */
export function testSyncedDocument({
  path,
  fields,
  invalidChanges,
  invalidChangesById = {},
  owner = ['create', 'get', 'list', 'update'],
}) {
  testAccess({path, data: addSyncFields(fields), owner});

  const cases = [
    {unknownField: true},
    {updatedAt: new Date(0)},
    {versions: 'text'},
    {deletedAt: 'text'},
    ...invalidChanges,
  ].map((changes) => [JSON.stringify(changes).slice(0, 80), path, changes]);
  const casesWithId = Object.entries(invalidChangesById).map(
    ([id, changes]) => [
      `ID ${id} with ${JSON.stringify(changes)}`,
      `${posix.dirname(path)}/${id}`,
      changes,
    ],
  );

  test.each([...cases, ...casesWithId])(
    'rejects %s',
    async (_description, casePath, changes) => {
      const data = addSyncFields({...fields, ...changes});

      expect(await canWrite({userId: OWNER_ID, path: casePath, data})).toBe(
        false,
      );
    },
  );
}
