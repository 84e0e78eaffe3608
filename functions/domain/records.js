/**
 * A synced record is its fields plus `versions`, a map from field path to
 * version. A path is a field name, or `<mapField>.<key>` for one map entry.
 */
import {getSchema} from './collections.js';
import {hasUnseenText} from './lineage.js';

const TIME_DIGIT_COUNT = 14;
const SEQUENCE_DIGIT_COUNT = 6;

/** How long a deleted record keeps its content before the server clears it. */
export const DELETED_RETENTION_DAYS = 30;

/** Returns a string that sorts by `time`, then `deviceId`, then `sequence`. */
export function createVersion({time, deviceId, sequence}) {
  return [
    String(time).padStart(TIME_DIGIT_COUNT, '0'),
    deviceId,
    String(sequence).padStart(SEQUENCE_DIGIT_COUNT, '0'),
  ].join('-');
}

export function getVersionTime(version = '') {
  return Number(version.slice(0, TIME_DIGIT_COUNT));
}

function splitPath(path) {
  const [field, ...keyParts] = path.split('.');
  return {field, key: keyParts.join('.')};
}

function getValue(record, path) {
  const {field, key} = splitPath(path);
  return key ? record[field]?.[key] : record[field];
}

/** Returns a copy of `record` with each `{path, value, version}` entry set. */
function setEntries(record, entries) {
  const result = {...record, versions: {...record.versions}};
  for (const {path, value, version} of entries) {
    const {field, key} = splitPath(path);
    result[field] = key ? {...result[field], [key]: value} : value;
    result.versions[path] = version;
  }
  return result;
}

function listEntries(collection, fields) {
  const {mapFields} = getSchema(collection);
  return Object.entries(fields).flatMap(([field, value]) =>
    mapFields.includes(field)
      ? Object.keys(value).map((key) => ({
          path: `${field}.${key}`,
          value: value[key],
        }))
      : [{path: field, value}],
  );
}

/** Returns `fields` as a new record in which every path has `version`. */
export function stampRecord(collection, fields, version) {
  const entries = listEntries(collection, fields);
  return setEntries(
    {},
    entries.map((entry) => ({...entry, version})),
  );
}

function listChangedEntries({collection, record, fields}) {
  const {text} = getSchema(collection);
  return listEntries(collection, fields).filter(({path}) => {
    const comparedPath = text?.companionFields.includes(path)
      ? text.field
      : path;
    const value = getValue(fields, comparedPath);
    const storedValue = getValue(record, comparedPath);
    return storedValue === undefined
      ? value !== undefined
      : JSON.stringify(value) !== JSON.stringify(storedValue);
  });
}

/**
 * Returns `record` with `changes` applied, or `record` itself if no value
 * differs. A changed path always gets a later version than it had, even when
 * `stamp.time` comes from a slow clock.
 */
export function applyChanges({collection, record, changes, stamp}) {
  const {clearedAt, ...content} = record;
  const fields = clearedAt ? {deletedAt: null, ...changes} : changes;
  const entries = listChangedEntries({collection, record, fields}).map(
    (entry) => {
      const previousTime = getVersionTime(record.versions?.[entry.path]);
      const time = Math.max(stamp.time, previousTime + 1);
      return {...entry, version: createVersion({...stamp, time})};
    },
  );
  return entries.length > 0 ? setEntries(content, entries) : record;
}

function listNewerEntries(record, otherRecord) {
  return Object.entries(record.versions ?? {})
    .filter(([path, version]) => version > (otherRecord.versions?.[path] ?? ''))
    .map(([path, version]) => ({path, version, value: getValue(record, path)}));
}

/** Returns whether `record` holds a change that `otherRecord` lacks. */
export function hasNewerFields(record, otherRecord) {
  return (
    listNewerEntries(record, otherRecord).length > 0 ||
    (Boolean(otherRecord.clearedAt) &&
      !record.clearedAt &&
      hasUnseenText(record, otherRecord))
  );
}

/**
 * An edit that the cleared tombstone never saw brings the content back, into
 * Recently deleted unless the edit itself restored the record.
 */
function mergeWithTombstone(tombstone, record) {
  if (!hasNewerFields(record, tombstone)) {
    return tombstone;
  }
  const newerEntries = listNewerEntries(record, tombstone);
  if (newerEntries.some(({path}) => path === 'deletedAt')) {
    return record;
  }
  return setEntries(record, [
    {
      path: 'deletedAt',
      value: tombstone.clearedAt,
      version: tombstone.versions.deletedAt,
    },
  ]);
}

/**
 * Merges two copies of a record, last write wins per path. Unversioned fields
 * are the server's and come from the copy with the later `updatedAt`. Returns
 * `local` itself when `remote` adds nothing.
 */
export function mergeRecords(local, remote) {
  const [later, earlier] =
    remote.updatedAt > (local.updatedAt ?? 0)
      ? [remote, local]
      : [local, remote];
  if (later.clearedAt) {
    return mergeWithTombstone(later, earlier);
  }
  const entries = earlier.clearedAt ? [] : listNewerEntries(earlier, later);
  return entries.length > 0 ? setEntries(later, entries) : later;
}

export function isLiveRecord(record) {
  return !record.deletedAt && !record.clearedAt;
}

/** Returns whether `record` is deleted and can still be restored. */
export function isRecentlyDeleted(record) {
  return Boolean(record.deletedAt);
}
