import {listOwnedSchemas} from './collections.js';

/** The sections that are a whole collection below `users/{uid}`. */
export const USER_COLLECTION_SECTIONS = [
  ...listOwnedSchemas().map(({name}) => name),
  'activities',
  'assistantMessages',
  'assistantUsage',
  'groupMemberships',
  'notifications',
];

/** Each section is one JSON file of the archive. */
export const EXPORT_SECTIONS = [
  'account',
  ...USER_COLLECTION_SECTIONS,
  'hostedGroups',
  'posts',
  'comments',
  'reactions',
  'groupReminders',
  'messages',
  'friendships',
  'encouragements',
  'mapPresence',
  'reports',
  'purchases',
  'organizationInquiries',
  'media',
];

/** `hiddenUserIds` would reveal who blocked the member; the others serve sync and counting. */
const OMITTED_FIELDS = [
  'hiddenUserIds',
  'versions',
  'lineage',
  'commenterIds',
  'reactorIds',
];

export function omitInternalFields(record) {
  return Object.fromEntries(
    Object.entries(record).filter(([field]) => !OMITTED_FIELDS.includes(field)),
  );
}
