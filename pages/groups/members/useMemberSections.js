import {GROUP_ROLES} from '@streamside/functions/domain/groups';

import {useHiddenUserIds} from '../../../data/blocks';
import {useGroupMembers} from '../../../data/groupMembers';
import {useSortedByName} from '../../../data/profiles';
import {translate} from '../../../logic/localization/translate';

/** Returns the live `query` and one list section per role. Blocked people are omitted unless `includesHidden`. */
export function useMemberSections({
  groupId,
  roles = GROUP_ROLES,
  includesHidden = false,
}) {
  const query = useGroupMembers(groupId);
  const hiddenUserIds = useHiddenUserIds();
  const members = useSortedByName(
    (query.data ?? []).filter(
      ({userId}) => includesHidden || !hiddenUserIds.has(userId),
    ),
  );
  const sections = roles.map((role) => ({
    title: translate(`groups.members.sections.${role}`),
    items: members.filter((member) => member.role === role),
  }));
  return {query, sections};
}
