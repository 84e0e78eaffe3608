import {PLAN_LIMITS} from '@streamside/functions/domain/plans';

import {usePopup} from '../../../components/popups/usePopup';
import {Notice} from '../../../components/states/Notice';
import {useTimeZone} from '../../../data/localTime';
import {usePlanUsage} from '../../../data/plans';
import {getLocalDate, getLocalTime} from '../../../logic/calendar/timeZones';
import {translate} from '../../../logic/localization/translate';
import {useFormatters} from '../../../services/useFormatters';
import {UpgradePrompt} from '../../plans/UpgradePrompt';

/** Says that the allowance is used, and when it resets. */
export function AllowanceNotice({status: {limit, resetsAt}}) {
  const {formatDate, formatTime} = useFormatters();
  const timeZone = useTimeZone();
  const {plan} = usePlanUsage();
  const upgradePrompt = usePopup();

  return (
    <>
      <Notice
        tone="info"
        icon="weather-night"
        title={translate('assistant.limit.title', {count: limit})}
        message={translate('assistant.limit.reset', {
          time: formatTime(getLocalTime(resetsAt, timeZone)),
          weekday: formatDate(getLocalDate(resetsAt, timeZone), 'weekday'),
        })}
        actionLabel={translate('assistant.limit.seePlans')}
        onAction={plan === 'personal' ? upgradePrompt.open : undefined}
        testID="assistant.limit"
      />
      {upgradePrompt.isOpen && (
        <UpgradePrompt
          title={translate('assistant.limit.upgradeTitle')}
          message={translate('assistant.limit.upgradeMessage', {
            limit,
            hostLimit: PLAN_LIMITS.host.assistantRequestCount,
          })}
          onClose={upgradePrompt.close}
        />
      )}
    </>
  );
}
