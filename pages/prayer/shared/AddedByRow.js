import {useFormatInstant} from '../../../data/useFormatInstant';
import {translate} from '../../../logic/localization/translate';
import {MemberRow} from '../../profiles/MemberRow';
import {ProfileAvatar} from '../../profiles/ProfileAvatar';
import {useAddedByLabel} from './useAddedByLabel';
import {useGroupNames} from './useGroupNames';

/** Renders who added a shared `request`, where and when. It opens their profile card. */
export function AddedByRow({request}) {
  const formatInstant = useFormatInstant();
  const audience =
    useGroupNames(request.groupIds) || translate('sharedPrayer.sharedWithYou');

  return (
    <MemberRow
      userId={request.addedById}
      leading={<ProfileAvatar userId={request.addedById} size={36} />}
      title={useAddedByLabel(request)}
      titleVariant="bodyMedium"
      subtitle={[audience, formatInstant(request.createdAt)].join(' · ')}
    />
  );
}
