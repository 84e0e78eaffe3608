import {createTestGroup} from '../../../dev/seed/groups.mjs';
import {MAX_SEARCH_RESULT_COUNT} from '../../../functions/domain/profiles';
import {
  MAX_SEARCHES_PER_HOUR,
  searchPeople,
} from '../../../functions/profiles/searchPeople';
import {callHandler, expectRefusal, firestore} from '../../support/handlers';
import {createPerson, fillRateLimit} from '../../support/people';

let searcherId;

async function searchNames(text) {
  const people = await callHandler(searchPeople, searcherId, {text});
  return people.map(({displayName}) => displayName);
}

beforeAll(async () => {
  searcherId = await createPerson({displayName: 'Ana Ruiz', isFindable: true});
  await createPerson({displayName: 'José María Álvarez', isFindable: true});
  await createPerson({displayName: 'Seán O’Brien-Lee', isFindable: true});
  await createPerson({displayName: '김하나', isFindable: true});
  await createPerson({displayName: 'Priya Nair', handle: 'quiet_one'});
  await createPerson({displayName: 'Miriam Abel', isFindable: true});
  const memberIds = [await createPerson({displayName: 'Miriam Stone'})];
  await createTestGroup({
    firestore,
    hostId: searcherId,
    memberIds,
    memberCount: 40,
  });
});

test.each([
  ['jose', 'José María Álvarez'],
  ['ALVAREZ  jos', 'José María Álvarez'],
  ["o'brien", 'Seán O’Brien-Lee'],
  ['lee', 'Seán O’Brien-Lee'],
  ['김하', '김하나'],
  ['@Quiet_One', 'Priya Nair'],
  ['stone', 'Miriam Stone'],
])('%s finds %s', async (text, expectedName) => {
  expect(await searchNames(text)).toEqual([expectedName]);
});

test.each([
  ['the name of a stranger who is not findable', 'priya'],
  ['part of a handle', 'quiet_o'],
  ['the searcher’s own name', 'ana ruiz'],
  ['an email address', 'jose@example.com'],
  ['punctuation', '...'],
  ['field path syntax', '`a\\[*~'],
])('%s finds nobody', async (_description, text) => {
  expect(await searchNames(text)).toEqual([]);
});

test('members of a shared group come before strangers', async () => {
  expect(await searchNames('miriam')).toEqual(['Miriam Stone', 'Miriam Abel']);
});

test('a result has only public fields', async () => {
  const [person] = await callHandler(searchPeople, searcherId, {text: 'jose'});

  expect(Object.keys(person).sort()).toEqual([
    'avatarUrl',
    'displayName',
    'handle',
    'userId',
  ]);
});

test('the number of results is limited', async () => {
  await Promise.all(
    Array.from({length: MAX_SEARCH_RESULT_COUNT + 2}, () =>
      createPerson({displayName: 'Grace', isFindable: true}),
    ),
  );

  expect(await searchNames('grace')).toHaveLength(MAX_SEARCH_RESULT_COUNT);
});

test('searching is rate-limited', async () => {
  const userId = await createPerson();
  await fillRateLimit(userId, 'searchPeople', MAX_SEARCHES_PER_HOUR);

  await expectRefusal(
    callHandler(searchPeople, userId, {text: 'jose'}),
    'rate-limited',
  );
});
