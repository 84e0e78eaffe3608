import {AppText} from '../../../components/text/AppText';
import {useAddedByLabel} from './useAddedByLabel';

export function AddedByText({request, ...textProps}) {
  return <AppText {...textProps}>{useAddedByLabel(request)}</AppText>;
}
