import {randomUUID} from 'node:crypto';
import {readFileSync} from 'node:fs';

import {initializeTestEnvironment} from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
  setLogLevel,
} from 'firebase/firestore';

export const OWNER_ID = 'owner';
export const SIGNED_OUT = null;

const CLAIMS_BY_USER_ID = {
  editor: {editor: true},
  moderator: {moderator: true},
};

let environment;

// Each test file has its own project, which it can clear without affecting others.
beforeAll(async () => {
  // The SDK logs a warning for each of the denials that these tests expect.
  setLogLevel('error');
  environment = await initializeTestEnvironment({
    projectId: `demo-rules-${randomUUID().slice(0, 8)}`,
    firestore: {rules: readFileSync('firestore.rules', 'utf8')},
  });
});
afterEach(() => environment.clearFirestore());
afterAll(() => environment.cleanup());

const firestoreByUserId = new Map();

/** Returns the Firestore client of `userId`, or of a signed-out client. */
export function getFirestoreAs(userId) {
  if (!firestoreByUserId.has(userId)) {
    const context = userId
      ? environment.authenticatedContext(userId, CLAIMS_BY_USER_ID[userId])
      : environment.unauthenticatedContext();
    firestoreByUserId.set(userId, context.firestore());
  }
  return firestoreByUserId.get(userId);
}

/** Writes a document as the server does, without rules. */
export function seedDocument(path, data) {
  return environment.withSecurityRulesDisabled((context) =>
    setDoc(doc(context.firestore(), path), data),
  );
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

export function canWrite({userId, path, data}) {
  return isAllowed(setDoc(doc(getFirestoreAs(userId), path), data));
}

/** Tries create, get, list, update and delete on `path`, and returns those allowed. */
export async function listAllowedOperations({userId, path, data}) {
  const firestore = getFirestoreAs(userId);
  const reference = doc(firestore, path);
  const results = {create: await canWrite({userId, path, data})};
  await seedDocument(path, data);
  results.get = await isAllowed(getDoc(reference));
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
 * and each of `invalidChanges` makes them invalid.
 */
export function testSyncedDocument({
  path,
  fields,
  invalidChanges,
  owner = ['create', 'get', 'list', 'update'],
}) {
  testAccess({path, data: addSyncFields(fields), owner});

  const cases = [
    {unknownField: true},
    {updatedAt: new Date(0)},
    {versions: 'text'},
    {deletedAt: 'text'},
    ...invalidChanges,
  ].map((changes) => [JSON.stringify(changes).slice(0, 80), changes]);

  test.each(cases)('rejects %s', async (_description, changes) => {
    const data = addSyncFields({...fields, ...changes});

    expect(await canWrite({userId: OWNER_ID, path, data})).toBe(false);
  });
}
