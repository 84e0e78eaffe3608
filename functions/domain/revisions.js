import {getSchema} from './collections.js';
import {hasUnseenText} from './lineage.js';
import {getVersionTime, stampRecord} from './records.js';

/**
 * Returns `{collection, record}`, the revision that must be saved atomically
 * with overwriting `record` by `replacement`, or null if that loses no text.
 * Every device derives the same revision from the same text.
 */
export function createRevision({collection, record, replacement}) {
  const {text} = getSchema(collection);
  const isTextLost =
    text &&
    record[text.field] &&
    record[text.field] !== replacement[text.field] &&
    hasUnseenText(record, replacement);
  if (!isTextLost) {
    return null;
  }
  const version = record.versions[text.field];
  const fields = {
    recordId: record.id,
    writtenAt: getVersionTime(version),
    [text.field]: record[text.field],
  };
  return {
    collection: text.revisionCollection,
    record: {
      ...stampRecord(text.revisionCollection, fields, version),
      id: `${record.id}_${version}`,
    },
  };
}
