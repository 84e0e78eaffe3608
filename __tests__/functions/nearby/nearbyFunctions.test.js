import {createTestGroup, createTestId} from '../../../dev/seed/groups.mjs';
import {
  createMapPerson,
  createPresenceFields,
  offsetPosition,
  SAMPLE_POSITION,
} from '../../../dev/seed/mapPresence.mjs';
import {
  createTestBlock,
  createTestFriendship,
} from '../../../dev/seed/profiles.mjs';
import {getCellCenter} from '../../../functions/domain/mapGrid';
import {createSquareRegion} from '../../../functions/domain/mapRegions';
import {MAX_NEARBY_PERSON_COUNT} from '../../../functions/domain/nearby';
import {
  listNearbyPeople,
  MAX_PIN_QUERIES_PER_HOUR,
} from '../../../functions/nearby/listNearbyPeople';
import {
  deleteMapPresence,
  saveMapPresence,
} from '../../../functions/nearby/mapPresence';
import {createIsolatedFirestore} from '../../support/isolatedFirestore';

const firestore = createIsolatedFirestore();
const now = 1000;
let userId;

function addPerson(options) {
  return createMapPerson({firestore, ...options});
}

function queryPeople(input) {
  return listNearbyPeople({
    firestore,
    userId,
    now,
    input: {region: createSquareRegion(SAMPLE_POSITION, 30), ...input},
  });
}

async function listUserIds(input) {
  return (await queryPeople(input)).people.map((person) => person.userId);
}

beforeEach(async () => {
  await firestore.recursiveDelete(firestore.collection('mapPresence'));
  userId = await addPerson();
});

test('a person has public fields and the center of their cell only', async () => {
  const otherId = await addPerson({churchName: 'Grace Chapel'});

  expect(await queryPeople()).toEqual({
    people: [
      {
        userId: otherId,
        displayName: 'Miriam',
        avatarUrl: null,
        churchName: 'Grace Chapel',
        cityName: '',
        ...getCellCenter(createPresenceFields()),
      },
    ],
    isTruncated: false,
  });
});

test('a city-only person is at the center of the larger cell', async () => {
  await addPerson({cityName: 'Kansas City'});

  expect((await queryPeople()).people).toMatchObject([
    getCellCenter(createPresenceFields({cityName: 'Kansas City'})),
  ]);
});

test.each([{eastKm: 20}, {eastKm: -20}, {northKm: 20}, {northKm: -20}])(
  'a person at %j is outside a 30 km region',
  async (offset) => {
    await addPerson({position: offsetPosition(SAMPLE_POSITION, offset)});

    expect(await listUserIds()).toEqual([]);
  },
);

test('the visibility friends shows a person to accepted friends only', async () => {
  const [friendId, pendingId] = await Promise.all(
    [1, 2, 3].map(() => addPerson({visibility: 'friends'})),
  );
  await createTestFriendship({firestore, userId, otherId: friendId});
  await createTestFriendship({
    firestore,
    userId,
    otherId: pendingId,
    status: 'pending',
  });

  expect(await listUserIds()).toEqual([friendId]);
});

test('the map hides a person whom the member blocked', async () => {
  await createTestBlock({firestore, userId, otherId: await addPerson()});

  expect(await listUserIds()).toEqual([]);
});

test('the map hides a person who blocked the member', async () => {
  await createTestBlock({
    firestore,
    userId: await addPerson(),
    otherId: userId,
  });

  expect(await listUserIds()).toEqual([]);
});

test.each(['st marks', "ST. MARK'S", 'jose mark'])(
  'the church filter "%s" matches St. Mark’s San José',
  async (churchText) => {
    const matchId = await addPerson({churchName: 'St. Mark’s San José'});
    await addPerson({churchName: 'Grace Chapel'});

    expect(await listUserIds({churchText})).toEqual([matchId]);
  },
);

test('the group filter keeps the visible members of that group', async () => {
  const [memberId, privateMemberId] = await Promise.all([
    addPerson(),
    addPerson({visibility: 'friends'}),
    addPerson(),
  ]);
  const group = await createTestGroup({
    firestore,
    hostId: userId,
    memberIds: [memberId, privateMemberId],
  });

  expect(await listUserIds({groupId: group.id})).toEqual([memberId]);
});

test('the group filter refuses a non-member', async () => {
  const group = await createTestGroup({firestore});

  await expect(queryPeople({groupId: group.id})).rejects.toMatchObject({
    details: {reason: 'not-a-member'},
  });
});

test('an oversized region returns its middle and says so', async () => {
  await addPerson();
  await addPerson({position: offsetPosition(SAMPLE_POSITION, {eastKm: 150})});

  const result = await queryPeople({
    region: createSquareRegion(SAMPLE_POSITION, 1000),
  });

  expect(result).toEqual({people: [expect.any(Object)], isTruncated: true});
});

test('a crowded region omits its farthest people and says so', async () => {
  const farthestId = await addPerson({
    position: offsetPosition(SAMPLE_POSITION, {northKm: -10}),
  });
  await Promise.all(
    Array.from({length: MAX_NEARBY_PERSON_COUNT}, () => addPerson()),
  );

  const {people, isTruncated} = await queryPeople();

  expect(people.map((person) => person.userId)).not.toContain(farthestId);
  expect(isTruncated).toBe(true);
});

test('a member who turned Nearby off cannot query it', async () => {
  await deleteMapPresence({firestore, userId});

  await expect(queryPeople()).rejects.toMatchObject({
    details: {reason: 'nearby-off'},
  });
});

test('pin queries are rate-limited', async () => {
  await firestore
    .doc(`users/${userId}/rateLimits/listNearbyPeople`)
    .set({count: MAX_PIN_QUERIES_PER_HOUR, resetsAt: now + 1});

  await expect(queryPeople()).rejects.toMatchObject({
    details: {reason: 'rate-limited'},
  });
});

test.each(['churchName', 'cityName'])(
  'saveMapPresence refuses profanity in %s',
  async (field) => {
    const result = saveMapPresence({
      firestore,
      userId,
      now,
      input: createPresenceFields({[field]: 'fuck'}),
    });

    await expect(result).rejects.toMatchObject({
      details: {reason: 'profanity', field},
    });
  },
);

test.each([
  'First Assembly of God',
  'St. Francis of Assisi',
  'Our Lady of the Assumption',
  'Scunthorpe Baptist',
  'Middlesex Chapel',
])('saveMapPresence accepts the church %s', async (churchName) => {
  await saveMapPresence({
    firestore,
    userId,
    now,
    input: createPresenceFields({churchName}),
  });

  expect(
    (await firestore.doc(`mapPresence/${userId}`).get()).get('churchName'),
  ).toBe(churchName);
});

test('saveMapPresence requires a public profile', async () => {
  const result = saveMapPresence({
    firestore,
    userId: createTestId(),
    now,
    input: createPresenceFields(),
  });

  await expect(result).rejects.toMatchObject({
    details: {reason: 'profile-required'},
  });
});
