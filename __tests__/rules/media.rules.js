import {addSyncFields, canWrite, OWNER_ID, testAccess} from '../support/rules';

describe('media', () => {
  testAccess({path: `media/${OWNER_ID}:photo.jpg`, data: {ownerId: OWNER_ID}});
});

test.each([
  [`${OWNER_ID}/photo.jpg`, true],
  [null, true],
  ['other/photo.jpg', false],
  ['https://example.com/photo.jpg', false],
  [7, false],
])('a user with avatarUrl %j is allowed: %j', async (avatarUrl, expected) => {
  const isAllowed = await canWrite({
    userId: OWNER_ID,
    path: `users/${OWNER_ID}`,
    data: addSyncFields({avatarUrl}),
  });

  expect(isAllowed).toBe(expected);
});
