import {FieldPath} from 'firebase-admin/firestore';

import {
  handleSchema,
  listNameWords,
  MAX_SEARCH_RESULT_COUNT,
} from '../domain/profiles.js';
import {listHiddenUserIds} from '../friends/relationships.js';
import {enforceRateLimit} from '../safety/enforceRateLimit.js';

export const MAX_SEARCHES_PER_HOUR = 300;

/** Firestore's limit on the values of an `in` filter. */
const MAX_IN_VALUE_COUNT = 30;

async function readPeople(query) {
  const {docs} = await query.select('displayName', 'handle', 'avatarUrl').get();
  return docs.map((snapshot) => ({userId: snapshot.id, ...snapshot.data()}));
}

async function findByHandle(firestore, text) {
  const {data: handle} = handleSchema.safeParse(text);
  return handle
    ? readPeople(firestore.collection('profiles').where('handle', '==', handle))
    : [];
}

/** A group's conversation lists its members in one document. */
async function findInSharedGroups({firestore, userId, nameQuery}) {
  const {docs} = await firestore
    .collection('conversations')
    .where('participantIds', 'array-contains', userId)
    .where('kind', '==', 'group')
    .get();
  const memberIds = [
    ...new Set(docs.flatMap((snapshot) => snapshot.get('participantIds'))),
  ];
  const queries = [];
  for (let index = 0; index < memberIds.length; index += MAX_IN_VALUE_COUNT) {
    const ids = memberIds.slice(index, index + MAX_IN_VALUE_COUNT);
    queries.push(nameQuery.where(FieldPath.documentId(), 'in', ids));
  }
  return (await Promise.all(queries.map(readPeople))).flat();
}

async function findByName({firestore, userId, text, maxCount}) {
  const words = listNameWords(text);
  if (words.length === 0) {
    return [];
  }
  const nameQuery = words.reduce(
    (query, word) =>
      query.where(new FieldPath('namePrefixes', word), '==', true),
    firestore.collection('profiles'),
  );
  const results = await Promise.all([
    findInSharedGroups({firestore, userId, nameQuery}),
    readPeople(nameQuery.where('isFindable', '==', true).limit(maxCount)),
  ]);
  return results.flatMap((people) =>
    people.sort((first, second) =>
      first.displayName.localeCompare(second.displayName),
    ),
  );
}

/**
 * Resolves `{userId, displayName, handle, avatarUrl}` of the member with the
 * exact handle `text`, then of name matches in the caller's groups, then of
 * findable name matches.
 */
export async function searchPeople({firestore, userId, input: {text}, now}) {
  await enforceRateLimit({
    firestore,
    userId,
    now,
    action: 'searchPeople',
    maxCount: MAX_SEARCHES_PER_HOUR,
  });
  const excludedIds = [
    userId,
    ...(await listHiddenUserIds({firestore, userId})),
  ];
  const matches = await Promise.all([
    findByHandle(firestore, text),
    findByName({
      firestore,
      userId,
      text,
      maxCount: MAX_SEARCH_RESULT_COUNT + excludedIds.length,
    }),
  ]);
  const peopleById = new Map(
    matches.flat().map((person) => [person.userId, person]),
  );
  excludedIds.forEach((id) => peopleById.delete(id));
  return [...peopleById.values()].slice(0, MAX_SEARCH_RESULT_COUNT);
}
