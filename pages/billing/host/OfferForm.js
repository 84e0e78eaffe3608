import {useState} from 'react';
import {StyleSheet} from 'react-native';

import {Button} from '../../../components/buttons/Button';
import {Row} from '../../../components/layout/Row';
import {AppText} from '../../../components/text/AppText';
import {translate} from '../../../logic/localization/translate';
import {SPACING} from '../../../styles/metrics';
import {OfferOption} from './OfferOption';

export function OfferForm({offers, store, checkout}) {
  const [selectedPeriod, setSelectedPeriod] = useState(null);
  const {period, productId, displayPrice} =
    offers.find((offer) => offer.period === selectedPeriod) ?? offers[0];

  return (
    <>
      <Row
        role="radiogroup"
        aria-label={translate('billing.host.period')}
        gap={SPACING.sm}
        isWrapping
        style={styles.options}>
        {offers.map((offer) => (
          <OfferOption
            key={offer.period}
            offer={offer}
            isSelected={offer.period === period}
            isDisabled={checkout.isPurchasing}
            onPress={() => setSelectedPeriod(offer.period)}
          />
        ))}
      </Row>
      <Button
        label={translate(`billing.periods.${period}.subscribe`)}
        isLoading={checkout.isPurchasing}
        isDisabled={checkout.isRestoring}
        onPress={() => checkout.startPurchase(productId)}
      />
      <AppText variant="caption" align="center">
        {translate(`billing.store.${store}.disclosure`, {
          price: translate(`billing.periods.${period}.price`, {displayPrice}),
        })}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  options: {alignItems: 'stretch'},
});
