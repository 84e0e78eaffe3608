import {z} from 'zod';

import {createCallable} from '../../../functions/callable/createCallable';
import {createIsolatedFirestore} from '../../support/isolatedFirestore';

const firestore = createIsolatedFirestore();
const auth = {uid: 'ana', token: {editor: true}};
const callable = createCallable({
  schema: z.object({name: z.string().trim()}),
  handler: (context) => context,
  dependencies: {firestore},
});

test('passes the dependencies, the caller and the parsed input to the handler', async () => {
  const context = await callable.run({auth, data: {name: ' Ana '}});

  expect(context).toEqual({
    firestore,
    userId: 'ana',
    claims: {editor: true},
    isSuspended: false,
    input: {name: 'Ana'},
    now: expect.any(Number),
  });
});

test('rejects a signed-out caller', async () => {
  await expect(callable.run({data: {name: 'Ana'}})).rejects.toMatchObject({
    code: 'unauthenticated',
    details: {reason: 'unauthenticated'},
  });
});

test('rejects data that fails the schema', async () => {
  await expect(callable.run({auth, data: {name: 7}})).rejects.toMatchObject({
    code: 'invalid-argument',
    details: {reason: 'invalid-input'},
  });
});

test('rejects a caller whose account is being deleted', async () => {
  await firestore.doc('accountDeletions/ben').set({requestedAt: 1});

  await expect(
    callable.run({auth: {uid: 'ben'}, data: {name: 'Ben'}}),
  ).rejects.toMatchObject({code: 'unauthenticated'});
});
