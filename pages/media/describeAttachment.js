import {translate} from '../../logic/localization/translate';
import {formatDuration} from '../../logic/media/duration';

export function isVisual({kind}) {
  return kind !== 'audio';
}

/** Returns the accessible name of an attachment, such as "Video, 0:42". */
export function describeAttachment({kind, durationSec = 0}) {
  return translate(`media.kinds.${kind}.label`, {
    duration: formatDuration(durationSec),
  });
}
