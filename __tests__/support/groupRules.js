import {listAllowedOperations, seedDocuments, SIGNED_OUT} from './rules';

export const GROUP_ID = 'group1';
export const GROUP_PATH = `groups/${GROUP_ID}`;

/** Each member's user ID is their role. */
const MEMBER_IDS = ['host', 'cohost', 'member'];

/** Writes a group of the users `host`, `cohost` and `member`, from which `removed` was removed. */
export function seedGroup() {
  const memberships = MEMBER_IDS.map((userId) => [
    `${GROUP_PATH}/memberships/${userId}`,
    {groupId: GROUP_ID, userId, role: userId, joinedAt: 1},
  ]);
  return seedDocuments({
    [GROUP_PATH]: {hostId: 'host', parentId: null},
    [`conversations/${GROUP_ID}`]: {
      kind: 'group',
      externalId: GROUP_ID,
      participantIds: MEMBER_IDS,
      lastMessageAt: null,
    },
    [`users/removed/groupMemberships/${GROUP_ID}`]: {clearedAt: 1},
    ...Object.fromEntries(memberships),
  });
}

/**
 * Declares a test of all five operations on `path` for the six kinds of client.
 * `members` is the default of `host`, `cohost` and `member`. `data` is a document,
 * or a function from the client's user ID to one.
 */
export function testGroupAccess({
  path,
  data,
  members = [],
  host = members,
  cohost = members,
  member = members,
}) {
  test.each([
    ['the Host', host, 'host'],
    ['a Co-host', cohost, 'cohost'],
    ['a member', member, 'member'],
    ['a removed member', [], 'removed'],
    ['a stranger', [], 'stranger'],
    ['a signed-out client', [], SIGNED_OUT],
  ])('%s is allowed %j', async (_client, expectedOperations, userId) => {
    await seedGroup();

    const operations = await listAllowedOperations({
      userId,
      path,
      data: typeof data === 'function' ? data(userId) : data,
    });

    expect(operations).toEqual(expectedOperations);
  });
}
