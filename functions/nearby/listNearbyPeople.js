import {createRefusal} from '../callable/refusal.js';
import {getCellCenter, listCellRanges} from '../domain/mapGrid.js';
import {
  clampRegion,
  isRegionOversized,
  sortByDistance,
} from '../domain/mapRegions.js';
import {MAX_NEARBY_PERSON_COUNT} from '../domain/nearby.js';
import {listNameWords} from '../domain/profiles.js';
import {normalizeSearchText} from '../domain/searchText.js';
import {getConversationReference} from '../groups/groupReferences.js';
import {requireRole} from '../groups/requireRole.js';
import {getProfileReference} from '../profiles/profileRecords.js';
import {enforceRateLimit} from '../safety/enforceRateLimit.js';
import {filterVisiblePresences} from './filterVisiblePresences.js';
import {getPresenceReference} from './mapPresence.js';

export const MAX_PIN_QUERIES_PER_HOUR = 1000;

const MAX_PRESENCE_READ_COUNT = 3000;

async function requireOwnPresence({firestore, userId}) {
  if (!(await getPresenceReference(firestore, userId).get()).exists) {
    throw createRefusal({
      reason: 'nearby-off',
      message: `user ${userId} has no map presence`,
    });
  }
}

/** Runs one query per row of cells, so no presence outside `region` is read. */
async function readPresences(firestore, region) {
  const ranges = listCellRanges(region);
  const maxCountPerRange = Math.floor(MAX_PRESENCE_READ_COUNT / ranges.length);
  const results = await Promise.all(
    ranges.map(({precision, cellLat, minCellLng, maxCellLng}) =>
      firestore
        .collection('mapPresence')
        .where('precision', '==', precision)
        .where('cellLat', '==', cellLat)
        .where('cellLng', '>=', minCellLng)
        .where('cellLng', '<=', maxCellLng)
        .limit(maxCountPerRange)
        .get(),
    ),
  );
  return {
    presences: results.flatMap(({docs}) =>
      docs.map((snapshot) => snapshot.data()),
    ),
    isAtReadLimit: results.some(({size}) => size === maxCountPerRange),
  };
}

function filterByChurch(presences, churchText) {
  const words = listNameWords(churchText);
  return presences.filter(({churchName}) =>
    words.every((word) => normalizeSearchText(churchName).includes(word)),
  );
}

async function filterByGroup({firestore, userId, groupId, presences}) {
  await requireRole({firestore, groupId, userId});
  const conversation = await getConversationReference(firestore, groupId).get();
  const memberIds = new Set(conversation.get('participantIds'));
  return presences.filter((presence) => memberIds.has(presence.userId));
}

function selectPublicFields(presence) {
  const {userId, churchName, cityName} = presence;
  return {userId, churchName, cityName, ...getCellCenter(presence)};
}

async function addProfiles(firestore, people) {
  if (people.length === 0) {
    return [];
  }
  const profiles = await firestore.getAll(
    ...people.map(({userId}) => getProfileReference(firestore, userId)),
    {fieldMask: ['displayName', 'avatarUrl']},
  );
  return profiles.flatMap((profile, index) =>
    profile.exists ? [{...people[index], ...profile.data()}] : [],
  );
}

/**
 * Resolves `{people, isTruncated}`. A person is `{userId, displayName, avatarUrl,
 * churchName, cityName, latitude, longitude}`, positioned at their cell's center.
 */
export async function listNearbyPeople({
  firestore,
  userId,
  input: {region, churchText = '', groupId},
  now,
}) {
  const caller = {firestore, userId};
  await Promise.all([
    enforceRateLimit({
      ...caller,
      now,
      action: 'listNearbyPeople',
      maxCount: MAX_PIN_QUERIES_PER_HOUR,
    }),
    requireOwnPresence(caller),
  ]);
  const {presences, isAtReadLimit} = await readPresences(
    firestore,
    clampRegion(region),
  );
  const visiblePresences = await filterVisiblePresences({
    ...caller,
    presences: filterByChurch(presences, churchText),
  });
  const matches = groupId
    ? await filterByGroup({...caller, groupId, presences: visiblePresences})
    : visiblePresences;
  const nearestPeople = sortByDistance(
    matches.map(selectPublicFields),
    region,
  ).slice(0, MAX_NEARBY_PERSON_COUNT);
  return {
    people: await addProfiles(firestore, nearestPeople),
    isTruncated:
      isAtReadLimit ||
      isRegionOversized(region) ||
      matches.length > nearestPeople.length,
  };
}
