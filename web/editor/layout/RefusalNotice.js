import {Notice} from '../../../components/states/Notice';
import {getRefusalMessage} from '../../../logic/localization/refusalMessage';

export function RefusalNotice({error}) {
  return error ? (
    <Notice tone="error" message={getRefusalMessage(error, 'editor')} />
  ) : null;
}
