import {canAdmitMember} from '@streamside/functions/domain/plans';

import {usePopup} from '../../../components/popups/usePopup';
import {Notice} from '../../../components/states/Notice';
import {usePlanUsage} from '../../../data/plans';
import {translate} from '../../../logic/localization/translate';
import {UpgradePrompt} from '../../plans/UpgradePrompt';

/** Tells the Host when their plan admits no further member. */
export function MemberLimitNotice({memberCount}) {
  const {limits, hostedGroupCount} = usePlanUsage();
  const popup = usePopup();
  if (canAdmitMember({limits, hostedGroupCount, memberCount})) {
    return null;
  }
  const message =
    hostedGroupCount > limits.groupCount
      ? translate('groups.limits.excessGroupsMessage', {
          hostedGroupCount,
          limit: limits.groupCount,
        })
      : translate('groups.limits.memberMessage', {limit: limits.memberCount});

  return (
    <>
      <Notice
        icon="account-multiple-outline"
        title={translate('groups.limits.full')}
        message={message}
        actionLabel={translate('groups.limits.compare')}
        onAction={popup.open}
      />
      <UpgradePrompt
        isOpen={popup.isOpen}
        title={translate('groups.limits.memberTitle')}
        message={message}
        onClose={popup.close}
      />
    </>
  );
}
