/**
 * The collections that a device keeps a copy of.
 *
 * - `scope`: `user` is the document `users/{uid}`, `account` a collection below
 *   it, `shared` a top-level collection, and `device` never leaves the device.
 *   `group` is `groups/{groupId}/<remoteName>` of each of the member's groups.
 * - `writer`: `owner` records are pushed and pulled, `server` records only pulled.
 * - `mapFields`: maps whose keys are versioned and merged one by one.
 * - `getPartition`: the prefix of a record ID that names its storage partition.
 * - `detailFields`: stored under one key per record, and absent from lists.
 * - `pushDelayMs`: how long changes accumulate before they are pushed.
 * - `text`: a `field` whose losing value is kept in `revisionCollection`. Its
 *   `companionFields` are written exactly when it is, so they win or lose with it.
 */
const DEFAULT_SCHEMA = {
  scope: 'account',
  writer: 'owner',
  mapFields: [],
  detailFields: [],
  pushDelayMs: 0,
  text: null,
  getPartition: (id) => id.slice(0, 1),
};

/** Returns the partition of an ID `<prefix>_<rest>`: its prefix and the first character of the rest. */
function getPrefixedIdPartition(id) {
  return id.slice(0, id.indexOf('_') + 2);
}

/** On the device, IDs are `<groupId>_<document ID>`. */
function createGroupSchema(name, remoteName) {
  return {
    name,
    remoteName,
    scope: 'group',
    writer: 'server',
    getPartition: getPrefixedIdPartition,
  };
}

const SCHEMAS = [
  {name: 'users', scope: 'user'},
  {name: 'drafts', scope: 'device'},
  {name: 'readingPlans', mapFields: ['readDates']},
  {name: 'prayerRequests', mapFields: ['updates']},
  // IDs are `<ownerId>_<requestId>`.
  {name: 'prayerCommits', getPartition: getPrefixedIdPartition},
  {name: 'sharedPrayers', writer: 'server'},
  {name: 'prayerSummaries', writer: 'server'},
  createGroupSchema('groupPrayers', 'prayers'),
  {
    name: 'habits',
    mapFields: ['scheduleHistory', 'targetHistory', 'pauseHistory'],
  },
  // IDs are `<habitId>_<YYYY-MM-DD>`: one partition per habit and year.
  {name: 'habitLogs', getPartition: (id) => id.slice(0, -'-MM-DD'.length)},
  {name: 'reminders'},
  createGroupSchema('groupReminders', 'reminders'),
  {name: 'notifications', writer: 'server'},
  {name: 'cachedProfiles', scope: 'device'},
  {name: 'announcements', scope: 'device'},
  // IDs are OSIS verses, such as `John.3.16`: one partition per book.
  {name: 'highlights', getPartition: (id) => id.split('.')[0]},
  {name: 'readerState', scope: 'device'},
  {
    name: 'journalEntries',
    mapFields: ['attachments'],
    detailFields: ['bodyHtml', 'lineage', 'versions'],
    pushDelayMs: 15_000,
    text: {
      field: 'bodyHtml',
      companionFields: ['excerpt', 'lineage'],
      revisionCollection: 'journalRevisions',
    },
  },
  // IDs are `<entryId>_<version of the text>`.
  {name: 'journalRevisions', detailFields: ['bodyHtml']},
  {name: 'snapshotResults'},
  // IDs are conversation IDs. The delay makes a burst of messages cost one write.
  {name: 'readMarkers', pushDelayMs: 5000},
  {name: 'cachedConversations', scope: 'device'},
  {name: 'groupMemberships', writer: 'server'},
  {name: 'themes', scope: 'shared', writer: 'server'},
  {name: 'devotionals', scope: 'shared', writer: 'server'},
  {name: 'libraryItems', scope: 'shared', writer: 'server'},
  {name: 'challenges', scope: 'shared', writer: 'server'},
  {name: 'challengeEnrollments', mapFields: ['completionDates']},
].map((schema) => ({...DEFAULT_SCHEMA, ...schema}));

export function listSchemas() {
  return SCHEMAS;
}

/** Returns the schemas of the collections below `users/{uid}` that their owner writes. */
export function listOwnedSchemas() {
  return SCHEMAS.filter(
    ({scope, writer}) => scope === 'account' && writer === 'owner',
  );
}

export function getSchema(collection) {
  const schema = SCHEMAS.find(({name}) => name === collection);
  if (!schema) {
    throw new RangeError(`collection has no schema, received ${collection}`);
  }
  return schema;
}
