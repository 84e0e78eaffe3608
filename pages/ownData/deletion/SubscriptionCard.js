import {Card} from '../../../components/layout/Card';
import {AppText} from '../../../components/text/AppText';
import {useUserField} from '../../../data/users';
import {translate} from '../../../logic/localization/translate';
import {ManageSubscription} from '../../billing/current/ManageSubscription';

/** Warns a member whose subscription would keep renewing. */
export function SubscriptionCard() {
  const subscription = useUserField('subscription');

  if (!subscription?.willRenew) {
    return null;
  }
  return (
    <Card tone="accent">
      <AppText variant="title" color="accent">
        {translate('ownData.deletion.subscriptionTitle')}
      </AppText>
      <AppText variant="bodySmall">
        {translate('ownData.deletion.subscriptionMessage')}
      </AppText>
      <ManageSubscription subscription={subscription} />
    </Card>
  );
}
