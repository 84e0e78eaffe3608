import {PLAN_LIMITS} from '@streamside/functions/domain/plans';

import {Button} from '../../../components/buttons/Button';
import {ListCard} from '../../../components/lists/ListCard';
import {ListRow} from '../../../components/lists/ListRow';
import {usePopup} from '../../../components/popups/usePopup';
import {useTimeZone} from '../../../data/localTime';
import {usePlanUsage} from '../../../data/plans';
import {getLocalDate, getLocalTime} from '../../../logic/calendar/timeZones';
import {translate} from '../../../logic/localization/translate';
import {useFormatters} from '../../../services/useFormatters';
import {UpgradePrompt} from '../../plans/UpgradePrompt';

/** Says when the used allowance resets. */
export function AllowanceNotice({status: {limit, resetsAt}}) {
  const {formatDate, formatTime} = useFormatters();
  const timeZone = useTimeZone();
  const {plan} = usePlanUsage();
  const upgradePrompt = usePopup();

  return (
    <>
      <ListCard testID="assistant.limit">
        <ListRow
          titleVariant="noteStrong"
          title={translate('assistant.limit.reset', {
            time: formatTime(getLocalTime(resetsAt, timeZone)),
            weekday: formatDate(getLocalDate(resetsAt, timeZone), 'weekday'),
          })}
          trailing={
            plan === 'personal' && (
              <Button
                variant="tonal"
                isCompact
                label={translate('assistant.limit.seePlans')}
                onPress={() => upgradePrompt.open()}
              />
            )
          }
        />
      </ListCard>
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
