import {createAccountDeletionFunctions} from '../../functions/accountDeletion/createAccountDeletionFunctions';
import {getDeletionReference} from '../../functions/accountDeletion/deletionRecords';
import {continueAccountDeletions} from '../../functions/accountDeletion/continueDeletion';
import {dependencies, firestore, NOW, objects} from './activeMember';

/** Runs the trigger of the deletion record of `userId`. */
export async function runDeletionTrigger(userId) {
  const {hideDeletedAccount} = createAccountDeletionFunctions(dependencies);
  await hideDeletedAccount.run({
    params: {userId},
    data: await getDeletionReference(firestore, userId).get(),
  });
}

/** Runs the scheduled function `elapsedMs` after the requests. */
export function runScheduledDeletion(elapsedMs, overrides) {
  return continueAccountDeletions({
    ...dependencies,
    now: NOW + elapsedMs,
    ...overrides,
  });
}

/** Resolves `[path, JSON]` of every document below `parent`, including those below an absent one. */
async function readDescendants(parent) {
  const collections = await parent.listCollections();
  const references = await Promise.all(
    collections.map((collection) => collection.listDocuments()),
  );
  const entries = await Promise.all(
    references
      .flat()
      .map(async (reference) => [
        [reference.path, JSON.stringify((await reference.get()).data() ?? {})],
        ...(await readDescendants(reference)),
      ]),
  );
  return entries.flat();
}

/** Resolves the path of every document and file whose path or content contains one of `texts`. */
export async function findPathsContaining(texts) {
  return [...(await readDescendants(firestore)), ...objects]
    .filter((entry) => texts.some((text) => entry.join('\n').includes(text)))
    .map(([path]) => path);
}
