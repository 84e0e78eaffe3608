import {Notice} from '../../../components/states/Notice';
import {AppText} from '../../../components/text/AppText';
import {useTimeZone} from '../../../data/localTime';
import {getLocalDate} from '../../../logic/calendar/timeZones';
import {translate} from '../../../logic/localization/translate';
import {useFormatters} from '../../../services/useFormatters';

const STATUS_ICONS = {
  pending: 'clock-outline',
  'grace-period': 'credit-card-clock-outline',
  'on-hold': 'credit-card-off-outline',
  paused: 'pause-circle-outline',
  expired: 'calendar-remove-outline',
  refunded: 'credit-card-refund-outline',
};

/** Renders the renewal or expiry date, as a notice when the subscription is not in good standing. */
export function SubscriptionStatus({plan, subscription}) {
  const {status, expiresAt, willRenew} = subscription;
  const timeZone = useTimeZone();
  const {formatDate} = useFormatters();
  const date = formatDate(getLocalDate(expiresAt, timeZone));

  if (plan === 'organization') {
    return (
      willRenew && (
        <Notice
          icon="autorenew"
          message={translate('billing.status.redundant')}
        />
      )
    );
  }
  if (status === 'active') {
    return (
      <AppText variant="bodySmall">
        {translate(
          willRenew ? 'billing.status.renews' : 'billing.status.ends',
          {date},
        )}
      </AppText>
    );
  }
  return (
    <Notice
      icon={STATUS_ICONS[status]}
      title={translate(`billing.status.${status}.title`, {date})}
      message={translate(`billing.status.${status}.message`, {date})}
    />
  );
}
