import {findMediaViolation} from '@streamside/functions/domain/media';

/** A refusal made on the device. Its `details` have the form of the server's. */
export class MediaError extends Error {
  constructor(message, details) {
    super(message);
    this.name = 'MediaError';
    this.details = details;
  }
}

/** Throws unless `{kind, contentType, bytes, durationSec}` is within the limits. */
export function requireValidMedia(media) {
  const violation = findMediaViolation(media);
  if (violation) {
    throw new MediaError(
      `Invalid ${media.kind}: contentType ${media.contentType}, bytes ${media.bytes}, durationSec ${media.durationSec}`,
      violation,
    );
  }
}
