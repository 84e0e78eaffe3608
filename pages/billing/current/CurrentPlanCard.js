import {getBillingPeriod} from '@streamside/functions/domain/billing';

import {Chip} from '../../../components/buttons/Chip';
import {Card} from '../../../components/layout/Card';
import {Row} from '../../../components/layout/Row';
import {AppText} from '../../../components/text/AppText';
import {
  useLargestGroupSize,
  useSubscription,
} from '../../../data/billing/billingHooks';
import {usePlanUsage} from '../../../data/plans';
import {useFirstPullStatus} from '../../../data/sync/syncHooks';
import {translate} from '../../../logic/localization/translate';
import {SPACING} from '../../../styles/metrics';
import {ManageSubscription} from './ManageSubscription';
import {SubscriptionStatus} from './SubscriptionStatus';
import {UsageMeter} from './UsageMeter';

function getBadgeName({plan, subscription}) {
  if (plan === 'host' && subscription) {
    return getBillingPeriod(subscription.productId);
  }
  return plan === 'personal' ? 'free' : 'current';
}

export function CurrentPlanCard() {
  const {plan, limits, hostedGroupCount} = usePlanUsage();
  const subscription = useSubscription();
  const {data: largestGroupSize} = useLargestGroupSize();
  const areGroupsLoaded = useFirstPullStatus('groupMemberships') === 'complete';
  const exceedsLimits =
    hostedGroupCount > limits.groupCount ||
    largestGroupSize > limits.memberCount;

  return (
    <Card testID="plan.current">
      <Row gap={SPACING.xs} justify="space-between" isWrapping>
        <AppText
          variant="headline"
          role="heading"
          aria-level={2}
          testID="plan.current.name">
          {translate(`groups.upgrade.${plan}.name`)}
        </AppText>
        <Chip
          tone="inset"
          label={translate(
            `billing.badges.${getBadgeName({plan, subscription})}`,
          )}
        />
      </Row>
      {subscription && (
        <SubscriptionStatus plan={plan} subscription={subscription} />
      )}
      <UsageMeter
        label={translate('billing.usage.groups')}
        count={areGroupsLoaded ? hostedGroupCount : undefined}
        limit={limits.groupCount}
      />
      <UsageMeter
        label={translate('billing.usage.members')}
        count={areGroupsLoaded ? largestGroupSize : undefined}
        limit={limits.memberCount}
      />
      {exceedsLimits && (
        <AppText variant="caption">
          {translate('billing.usage.exceeded')}
        </AppText>
      )}
      {subscription && <ManageSubscription subscription={subscription} />}
    </Card>
  );
}
