/**
 * A text's `lineage` maps each device ID to the latest version from that device
 * that the text was edited from. The field has the same version as its text.
 */

function getDeviceId(version) {
  return version.split('-')[1];
}

/** Returns the `lineage` of a text that is edited from the text of `record`. */
export function extendLineage(record) {
  const version = record.versions?.lineage;
  return version ? {...record.lineage, [getDeviceId(version)]: version} : {};
}

/** Returns whether `record` has a text that `otherRecord` neither has nor was edited from. */
export function hasUnseenText(record, otherRecord) {
  const version = record.versions?.lineage;
  if (!version || version === otherRecord.versions?.lineage) {
    return false;
  }
  return version > (otherRecord.lineage?.[getDeviceId(version)] ?? '');
}
