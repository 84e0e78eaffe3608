import {useNavigation} from '@react-navigation/native';
import {canHostAnotherGroup} from '@streamside/functions/domain/plans';

import {usePopup} from '../../components/popups/usePopup';
import {usePlanUsage} from '../../data/plans';

/** `startCreation` opens the form for a new group, or `limitPopup` when the plan allows none. */
export function useGroupCreation(parentId) {
  const navigation = useNavigation();
  const usage = usePlanUsage();
  const limitPopup = usePopup();

  function startCreation() {
    if (canHostAnotherGroup(usage)) {
      navigation.navigate('NewGroup', parentId && {parentId});
    } else {
      limitPopup.open();
    }
  }

  return {startCreation, limitPopup};
}
