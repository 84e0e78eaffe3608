import {
  getLongitudeScale,
  KM_PER_DEGREE,
  roundToCell,
} from '@streamside/functions/domain/mapGrid';
import {getPresenceReference} from '../../functions/nearby/mapPresence.js';
import {adminFirestore} from './admin.mjs';
import {createTestId} from './groups.mjs';
import {createTestProfile} from './profiles.mjs';

export const SAMPLE_POSITION = {latitude: 39.10312, longitude: -94.58317};

export function offsetPosition(
  {latitude, longitude},
  {eastKm = 0, northKm = 0},
) {
  return {
    latitude: latitude + northKm / KM_PER_DEGREE,
    longitude: longitude + eastKm / KM_PER_DEGREE / getLongitudeScale(latitude),
  };
}

export function createPresenceFields({
  position = SAMPLE_POSITION,
  cityName = '',
  churchName = '',
  visibility = 'everyone',
} = {}) {
  return {
    visibility,
    cityName,
    churchName,
    isAge18OrOver: true,
    ...roundToCell(position, cityName ? 'city' : 'approximate'),
  };
}

/** Takes the options of `createPresenceFields`. */
export async function writePresence({
  firestore = adminFirestore,
  userId,
  ...options
}) {
  await getPresenceReference(firestore, userId).set({
    ...createPresenceFields(options),
    userId,
    updatedAt: Date.now(),
  });
}

/** Writes the profile and presence of a person without an account, and resolves their ID. */
export async function createMapPerson({
  firestore,
  userId = createTestId(),
  displayName = 'Miriam',
  ...options
}) {
  await Promise.all([
    createTestProfile({firestore, userId, displayName}),
    writePresence({firestore, userId, ...options}),
  ]);
  return userId;
}

export async function readPresence(userId) {
  return (await getPresenceReference(adminFirestore, userId).get()).data();
}

/** Resolves a position over 200 km from that of every other test, since tests share the emulator's map. */
export async function reserveTestPosition() {
  const counter = adminFirestore.doc('testCounters/mapPositions');
  const index = await adminFirestore.runTransaction(async (transaction) => {
    const count = (await transaction.get(counter)).get('count') ?? 0;
    transaction.set(counter, {count: count + 1});
    return count;
  });
  return {
    latitude: 30.12345 - 2 * Math.floor(index / 100),
    longitude: -150.12345 + 3 * (index % 100),
  };
}
