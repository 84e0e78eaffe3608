import {usePlanUsage} from '../../data/plans';
import {translate} from '../../logic/localization/translate';
import {UpgradePrompt} from '../plans/UpgradePrompt';

/** Renders the upgrade prompt for the number of hosted groups. `popup` is from `usePopup`. */
export function GroupLimitPrompt({popup}) {
  const {limits} = usePlanUsage();

  return (
    <UpgradePrompt
      isOpen={popup.isOpen}
      title={translate('groups.limits.groupTitle')}
      message={translate('groups.limits.groupMessage', {
        count: limits.groupCount,
      })}
      onClose={popup.close}
    />
  );
}
