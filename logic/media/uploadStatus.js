const STATUSES_BY_PRIORITY = [
  'media-unconfigured',
  'quota-exceeded',
  'waiting',
  'uploading',
];

/**
 * Returns the most pressing `status` of `uploads`, each `{status, bytes,
 * progress}`, with their combined `percentage`; null if there are none.
 */
export function summarizeUploads(uploads) {
  if (uploads.length === 0) {
    return null;
  }
  let totalBytes = 0;
  let sentBytes = 0;
  for (const {bytes, progress} of uploads) {
    totalBytes += bytes;
    sentBytes += bytes * progress;
  }
  return {
    status: STATUSES_BY_PRIORITY.find((status) =>
      uploads.some((upload) => upload.status === status),
    ),
    percentage: Math.floor((sentBytes / totalBytes) * 100),
  };
}
