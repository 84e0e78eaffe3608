import {useNavigation} from '@react-navigation/native';

import {ContentCard} from '../../../components/lists/ContentCard';
import {useMyGroup} from '../../../data/groups';
import {describeGroup} from '../../../logic/groups/groupText';
import {translate} from '../../../logic/localization/translate';
import {useOpenGroupHome} from '../useOpenGroupHome';

/** Opens the subgroup for its members, and its preview for the parent's other members. */
export function SubgroupCard({subgroup}) {
  const navigation = useNavigation();
  const openGroupHome = useOpenGroupHome();
  const isMember = Boolean(useMyGroup(subgroup.id).data);

  function openSubgroup() {
    if (isMember) {
      openGroupHome(subgroup.id);
    } else {
      navigation.push('GroupPreview', {inviteCode: subgroup.inviteCode});
    }
  }

  return (
    <ContentCard
      seed={subgroup.id}
      overline={translate(
        isMember ? 'groups.subgroups.joined' : 'groups.subgroups.open',
      )}
      overlineColor={isMember ? 'primary' : undefined}
      title={subgroup.name}
      caption={describeGroup(subgroup)}
      onPress={openSubgroup}
    />
  );
}
