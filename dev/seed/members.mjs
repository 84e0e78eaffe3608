import {randomUUID} from 'node:crypto';
import {adminAuth} from './admin.mjs';
import {writeRecords, writeUser} from './documents.mjs';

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
 * and its `records`. `userId` and `email` default to unique values.
 */
export async function createMember({
  userId,
  email = `member-${randomUUID()}@example.com`,
  user,
  records = {},
} = {}) {
  const {uid} = await adminAuth.createUser({
    uid: userId,
    email,
    password: TEST_PASSWORD,
  });
  await writeUser(uid, createOnboardedUser(user));
  await writeRecords(uid, records);
  return {uid, email, password: TEST_PASSWORD};
}
