import {useIsFocused, useNavigation} from '@react-navigation/native';
import {GROUP_ROLES} from '@streamside/functions/domain/groups';
import {useEffect, useRef} from 'react';

import {Page} from '../../components/layout/Page';
import {useSnackbar} from '../../components/popups/useSnackbar';
import {UnavailableState} from '../../components/states/UnavailableState';
import {useMyGroup} from '../../data/groups';
import {translate} from '../../logic/localization/translate';
import {FirstPullGate} from '../sync/FirstPullGate';

/** Each gated screen in the stack goes back in turn, as it gains focus. */
function useExitOnMembershipEnd(groupId, group) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const {showSnackbar} = useSnackbar();
  const lastGroupRef = useRef(null);

  useEffect(() => {
    if (group) {
      lastGroupRef.current = group;
    } else if (isFocused && lastGroupRef.current?.id === groupId) {
      const {name} = lastGroupRef.current;
      lastGroupRef.current = null;
      showSnackbar({message: translate('groups.gate.ended', {name})});
      navigation.goBack();
    }
  }, [group, groupId, isFocused, navigation, showSnackbar]);
}

/**
 * Wraps a whole page. Renders `children(group)`, with the item of `useMyGroups`,
 * while the member has one of `roles`. Leaves the screen when the membership ends.
 */
export function GroupGate({groupId, roles = GROUP_ROLES, children}) {
  const {data: group, isLoading} = useMyGroup(groupId);
  useExitOnMembershipEnd(groupId, group);

  if (roles.includes(group?.role)) {
    return children(group);
  }
  const textKey = group ? 'groups.gate.role' : 'groups.gate.nonMember';
  return (
    <Page testID="groupGate.page">
      {!isLoading && (
        <FirstPullGate collection="groupMemberships">
          <UnavailableState
            title={translate(`${textKey}.title`)}
            message={translate(`${textKey}.message`)}
          />
        </FirstPullGate>
      )}
    </Page>
  );
}
