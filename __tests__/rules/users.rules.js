import {
  addSyncFields,
  canWrite,
  OWNER_ID,
  seedDocument,
  testAccess,
  testSyncedDocument,
} from '../support/rules';

const path = `users/${OWNER_ID}`;
const consent = {
  termsVersion: 1,
  acceptedAt: 1,
  isAge13OrOver: true,
  allowsFaithData: true,
};
const SERVER_FIELDS = [
  {plan: 'host'},
  {planExpiresAt: 1},
  {limits: {groupCount: 99}},
];

function canWriteUser(fields) {
  return canWrite({userId: OWNER_ID, path, data: addSyncFields(fields)});
}

describe('users', () => {
  testSyncedDocument({
    path,
    owner: ['create', 'get', 'update'],
    fields: {displayName: 'Ana', consent},
    invalidChanges: [
      {createdAt: 'text'},
      {onboardedAt: 'text'},
      {displayName: 'a'.repeat(61)},
      {timeZone: 5},
      {isTimeZoneAutomatic: 'yes'},
      {morningReminderTime: '24:00'},
      {morningReminderTime: 7},
      {appearance: 'sepia'},
      {hidesCompleted: 'yes'},
      {hidesStreaks: 'yes'},
      {consent: {unknownField: true, ...consent}},
      {consent: {...consent, termsVersion: '1'}},
      {consent: {...consent, acceptedAt: 'text'}},
      {consent: {...consent, isAge13OrOver: false}},
      {consent: {...consent, allowsFaithData: false}},
    ],
  });

  test.each(SERVER_FIELDS)(
    'the owner cannot create it with %j',
    async (fields) => {
      expect(await canWriteUser(fields)).toBe(false);
    },
  );

  test.each(SERVER_FIELDS)(
    'the owner cannot update it with %j',
    async (fields) => {
      await seedDocument(path, addSyncFields({displayName: 'Ana'}));

      expect(await canWriteUser(fields)).toBe(false);
    },
  );

  test('the owner cannot update it with an invalid value', async () => {
    await seedDocument(path, addSyncFields({displayName: 'Ana'}));

    expect(await canWriteUser({displayName: 5})).toBe(false);
  });

  test('the owner cannot remove planExpiresAt', async () => {
    await seedDocument(path, addSyncFields({plan: 'host', planExpiresAt: 1}));

    expect(await canWriteUser({plan: 'host'})).toBe(false);
  });

  test('the owner can update other fields beside an unchanged plan', async () => {
    await seedDocument(path, addSyncFields({plan: 'host'}));

    expect(await canWriteUser({plan: 'host', displayName: 'Ana'})).toBe(true);
  });

  test.each([
    ['🙏', 30, true],
    ['🙏', 31, false],
    ['祷', 60, true],
    ['祷', 61, false],
  ])(
    'text length is in UTF-16 code units: %s × %i',
    async (text, count, expected) => {
      expect(await canWriteUser({displayName: text.repeat(count)})).toBe(
        expected,
      );
    },
  );
});

describe('a collection that the rules do not name', () => {
  testAccess({path: `${path}/unknown/id`, data: addSyncFields({})});
});
