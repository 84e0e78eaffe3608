const BYTES_PER_MEGABYTE = 1024 * 1024;

export const QUOTA_GIGABYTES = 2;
export const QUOTA_BYTES = QUOTA_GIGABYTES * 1024 * BYTES_PER_MEGABYTE;

/** The limits of each kind, and the file extension of each accepted content type. */
export const MEDIA_KINDS = {
  image: {
    maxBytes: 10 * BYTES_PER_MEGABYTE,
    extensions: {'image/jpeg': 'jpg'},
  },
  video: {
    maxBytes: 100 * BYTES_PER_MEGABYTE,
    maxDurationSec: 2 * 60,
    extensions: {'video/mp4': 'mp4', 'video/quicktime': 'mov'},
  },
  audio: {
    maxBytes: 10 * BYTES_PER_MEGABYTE,
    maxDurationSec: 5 * 60,
    extensions: {'audio/mp4': 'm4a'},
  },
};

/** Matches `<ownerId>/<id>.<extension>`. */
export const STORAGE_PATH_PATTERN = /^([\w-]{1,128})\/(\w{1,64})\.(\w{3})$/;

export function createStoragePath({ownerId, id, extension}) {
  return `${ownerId}/${id}.${extension}`;
}

export function parseStoragePath(storagePath) {
  const [, ownerId, id, extension] =
    STORAGE_PATH_PATTERN.exec(storagePath) ?? [];
  if (!ownerId) {
    throw new RangeError(`storagePath is malformed, received ${storagePath}`);
  }
  return {ownerId, id, extension};
}

/** Returns `{reason, limit}` for the first rule that a file breaks, or null. */
export function findMediaViolation({kind, contentType, bytes, durationSec}) {
  const {maxBytes, maxDurationSec = Infinity, extensions} = MEDIA_KINDS[kind];
  if (!Object.keys(extensions).includes(contentType)) {
    return {reason: 'unsupported-type'};
  }
  if (bytes > maxBytes) {
    return {reason: `${kind}-too-large`, limit: maxBytes / BYTES_PER_MEGABYTE};
  }
  if (durationSec > maxDurationSec) {
    return {reason: `${kind}-too-long`, limit: maxDurationSec / 60};
  }
  return null;
}

/** Returns the attachments of a record's map field that are not removed, oldest first. */
export function listAttachments(attachmentsById) {
  return Object.values(attachmentsById ?? {})
    .filter(Boolean)
    .sort((first, second) => first.createdAt - second.createdAt);
}

export function listStoragePaths({storagePath, posterPath}) {
  return posterPath ? [storagePath, posterPath] : [storagePath];
}
