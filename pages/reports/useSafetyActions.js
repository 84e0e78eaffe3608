import {usePopup} from '../../components/popups/usePopup';
import {useBlockedUserIds} from '../../data/blocks';
import {useSession} from '../../data/session/SessionContext';
import {translate} from '../../logic/localization/translate';

/** Holds the Report and Block actions of a menu. Pass the result to `SafetySheets`. */
export function useSafetyActions() {
  const {userId} = useSession();
  const blockedUserIds = useBlockedUserIds();
  const report = usePopup();
  const block = usePopup();

  /** Returns the `ActionSheet` actions on `target`, a report target, or none if `ownerId` is the member's. */
  function listActions(ownerId, target) {
    if (ownerId === userId) {
      return [];
    }
    return [
      {
        icon: 'flag-outline',
        label: translate('reports.action'),
        isDestructive: true,
        onPress: () => report.open(target),
        testID: 'reportAction',
      },
      !blockedUserIds.includes(ownerId) && {
        icon: 'account-cancel-outline',
        label: translate('friends.blockUser.action'),
        isDestructive: true,
        onPress: () => block.open(ownerId),
        testID: 'blockAction',
      },
    ].filter(Boolean);
  }

  return {listActions, report, block};
}
