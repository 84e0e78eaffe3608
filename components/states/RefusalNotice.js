import {getRefusalMessage} from '../../logic/localization/refusalMessage';
import {Notice} from './Notice';

/** Renders the `getRefusalMessage` of a failed request of `feature`, or nothing without an `error`. */
export function RefusalNotice({error, feature}) {
  return error ? (
    <Notice tone="error" message={getRefusalMessage(error, feature)} />
  ) : null;
}
