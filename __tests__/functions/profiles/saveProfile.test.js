import {createTestId} from '../../../dev/seed/groups.mjs';
import {createTestHandle} from '../../../dev/seed/profiles.mjs';
import {isProfileStale} from '../../../functions/domain/profiles';
import {getVersionTime} from '../../../functions/domain/records';
import {refreshProfile} from '../../../functions/profiles/refreshProfile';
import {
  MAX_PROFILE_SAVES_PER_HOUR,
  saveProfile,
} from '../../../functions/profiles/saveProfile';
import {
  callHandler,
  expectRefusal,
  firestore,
  NOW,
  readDocument,
} from '../../support/handlers';
import {createPerson, fillRateLimit} from '../../support/people';

let userId;
let handle;

function saveAs(callerId, overrides) {
  return callHandler(saveProfile, callerId, {
    displayName: 'Ana',
    handle,
    isFindable: true,
    ...overrides,
  });
}

async function changeUser(changes) {
  await firestore.doc(`users/${userId}`).set(changes, {merge: true});
  await callHandler(refreshProfile, userId);
}

beforeEach(() => {
  userId = createTestId();
  handle = createTestHandle();
});

describe('saveProfile', () => {
  test('publishes only the public fields', async () => {
    await changeUser({timeZone: 'Europe/London', avatarUrl: 'photo.jpg'});

    await saveAs(userId);

    expect(await readDocument(`profiles/${userId}`)).toEqual({
      displayName: 'Ana',
      handle,
      avatarUrl: 'photo.jpg',
      isFindable: true,
      namePrefixes: {a: true, an: true, ana: true},
    });
  });

  test('versions the name, so that it replaces the copy on each device', async () => {
    await saveAs(userId);

    const {versions} = await readDocument(`users/${userId}`);
    expect(getVersionTime(versions.displayName)).toBe(NOW);
  });

  test('accepts unchanged values', async () => {
    const personId = await createPerson({handle, isFindable: true});

    await expect(saveAs(personId)).resolves.toBeUndefined();
  });

  test('gives a handle to one of two simultaneous callers', async () => {
    const results = await Promise.allSettled([
      saveAs(userId),
      saveAs(createTestId()),
    ]);

    expect(results.filter(({reason}) => reason)).toMatchObject([
      {reason: {details: {reason: 'handle-taken'}}},
    ]);
  });

  test('releases the previous handle', async () => {
    await saveAs(userId);
    await saveAs(userId, {handle: createTestHandle()});

    await expect(saveAs(createTestId())).resolves.toBeUndefined();
  });

  test.each([
    ['handle', 'streamside_team', 'handle-taken'],
    ['handle', 'sh1t', 'profanity'],
    ['displayName', 'Fuck', 'profanity'],
  ])('refuses the %s %s with %s', (field, value, reason) =>
    expectRefusal(saveAs(userId, {[field]: value}), reason, {field}),
  );

  test('is rate-limited', async () => {
    await fillRateLimit(userId, 'saveProfile', MAX_PROFILE_SAVES_PER_HOUR);

    await expectRefusal(saveAs(userId), 'rate-limited');
  });
});

describe('refreshProfile', () => {
  test('creates no profile for a member without a handle', async () => {
    await changeUser({displayName: 'Ana', isFindable: true});

    expect(await readDocument(`profiles/${userId}`)).toBeUndefined();
  });

  test.each([
    {displayName: 'Ana Ruiz'},
    {avatarUrl: 'photo.jpg'},
    {isFindable: false},
  ])('publishes %j', async (changes) => {
    await saveAs(userId);

    await changeUser(changes);

    expect(await readDocument(`profiles/${userId}`)).toMatchObject(changes);
  });

  test('withholds a profane name and publishes the other changes', async () => {
    await saveAs(userId);

    await changeUser({displayName: 'Shit', isFindable: false});

    expect(await readDocument(`profiles/${userId}`)).toMatchObject({
      displayName: 'Ana',
      isFindable: false,
    });
  });

  test('a refused name is not submitted again', async () => {
    await saveAs(userId);

    await changeUser({displayName: 'Shit'});

    expect(isProfileStale(await readDocument(`users/${userId}`))).toBe(false);
  });
});
