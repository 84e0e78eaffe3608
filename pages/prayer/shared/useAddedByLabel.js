import {useDisplayName} from '../../../data/profiles';
import {translate} from '../../../logic/localization/translate';
import {useIsOwnRequest} from '../useIsOwnRequest';

export function useAddedByLabel(request) {
  const name = useDisplayName(request.addedById);
  return translate(
    useIsOwnRequest(request)
      ? 'prayer.detail.addedByMe'
      : 'sharedPrayer.addedBy',
    {name},
  );
}
