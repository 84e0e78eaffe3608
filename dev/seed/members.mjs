import {randomUUID} from 'node:crypto';
import {adminAuth} from './admin.mjs';
import {writeRecords, writeUser} from './documents.mjs';
import {createTestProfile} from './profiles.mjs';

export const TEST_PASSWORD = 'still-waters-23';
export const DEFAULT_TIME_ZONE = 'America/Chicago';

/** Returns the fields of a user who has finished onboarding. */
export function createOnboardedUser(overrides) {
  const createdAt = overrides?.createdAt ?? Date.now();
  return {
    displayName: 'Ana',
    timeZone: DEFAULT_TIME_ZONE,
    isTimeZoneAutomatic: true,
    morningReminderTime: '07:00',
    createdAt,
    onboardedAt: createdAt,
    consent: {
      termsVersion: 1,
      acceptedAt: createdAt,
      isAge13OrOver: true,
      allowsFaithData: true,
    },
    ...overrides,
  };
}

/**
 * Creates an account, its onboarded user document with the overrides in `user`,
 * and its `records`. `userId` and `email` default to unique values. `profile`
 * adds a public profile: `true`, or fields such as `handle` and `isFindable`.
 */
export async function createMember({
  userId,
  email = `member-${randomUUID()}@example.com`,
  user,
  profile,
  records = {},
} = {}) {
  const {uid} = await adminAuth.createUser({
    uid: userId,
    email,
    password: TEST_PASSWORD,
  });
  const fields = createOnboardedUser(user);
  await writeUser(uid, fields);
  await writeRecords(uid, records);
  const {displayName, avatarUrl = null} = fields;
  const publicProfile =
    profile &&
    (await createTestProfile({
      userId: uid,
      displayName,
      avatarUrl,
      ...profile,
    }));
  return {uid, email, password: TEST_PASSWORD, handle: publicProfile?.handle};
}
