import {PLAN_LIMITS} from '@streamside/functions/domain/plans';
import {StyleSheet} from 'react-native';

import {Card} from '../../../components/layout/Card';
import {Row} from '../../../components/layout/Row';
import {AppIcon} from '../../../components/media/AppIcon';
import {AppText} from '../../../components/text/AppText';
import {translate} from '../../../logic/localization/translate';
import {SPACING} from '../../../styles/metrics';
import {BillingLinks} from './BillingLinks';
import {CheckoutNotice} from './CheckoutNotice';
import {StoreOffers} from './StoreOffers';
import {useCheckout} from './useCheckout';

const BENEFITS = ['groups', 'members', 'assistant', 'cohosts'];

export function HostPlanCard({isSubscribed}) {
  const checkout = useCheckout(isSubscribed);

  return (
    <Card style={styles.card} testID="plan.host">
      <AppText variant="headline" role="heading" aria-level={2}>
        {translate(
          isSubscribed ? 'billing.host.included' : 'groups.upgrade.host.name',
        )}
      </AppText>
      {BENEFITS.map((benefit) => (
        <Row key={benefit} gap={SPACING.sm}>
          <AppIcon name="check" size={20} color="primary" />
          <AppText style={styles.benefit}>
            {translate(`billing.host.benefits.${benefit}`, PLAN_LIMITS.host)}
          </AppText>
        </Row>
      ))}
      <CheckoutNotice checkout={checkout} />
      {!isSubscribed && checkout.outcome !== 'unverified' && (
        <StoreOffers checkout={checkout} />
      )}
      <BillingLinks checkout={checkout} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.md, paddingBottom: SPACING.xs},
  benefit: {flex: 1},
});
