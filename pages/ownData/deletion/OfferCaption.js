import {AppText} from '../../../components/text/AppText';
import {useDisplayName} from '../../../data/profiles';
import {translate} from '../../../logic/localization/translate';
import {useExpiryDate} from '../../groups/handoff/useExpiryDate';

export function OfferCaption({handoff}) {
  const name = useDisplayName(handoff.toId);
  const date = useExpiryDate(handoff);

  return (
    <AppText variant="caption">
      {translate('ownData.deletion.groups.offered', {name, date})}
    </AppText>
  );
}
