import {Notice} from '../../../components/states/Notice';
import {OfflineBanner} from '../../../components/states/OfflineBanner';
import {Skeleton} from '../../../components/states/Skeleton';
import {useOffers, useSubscription} from '../../../data/billing/billingHooks';
import {filterPurchasableOffers} from '../../../logic/billing/offers';
import {translate} from '../../../logic/localization/translate';
import {useServices} from '../../../services/ServicesContext';
import {useIsOnline} from '../../../services/useIsOnline';
import {CONTROL_HEIGHT} from '../../../styles/metrics';
import {OfferForm} from './OfferForm';
import {OFFER_HEIGHT} from './OfferOption';

/** Renders the store's offers, or the reason that there are none. */
export function StoreOffers({checkout}) {
  const {billing} = useServices();
  const isOnline = useIsOnline();
  const {data: storeOffers = [], isFetching, refetch} = useOffers();
  const offers = filterPurchasableOffers(storeOffers, useSubscription());

  if (!billing.store) {
    return (
      <Notice
        tone="info"
        icon="cellphone"
        title={translate('billing.store.phoneOnlyTitle')}
        message={translate('billing.store.phoneOnlyMessage')}
      />
    );
  }
  if (!isOnline) {
    return <OfflineBanner message={translate('billing.store.offline')} />;
  }
  if (offers.length > 0) {
    return (
      <OfferForm offers={offers} store={billing.store} checkout={checkout} />
    );
  }
  if (isFetching) {
    return (
      <>
        <Skeleton height={OFFER_HEIGHT} />
        <Skeleton height={CONTROL_HEIGHT} />
      </>
    );
  }
  return (
    <Notice
      icon="store-off-outline"
      title={translate('billing.store.unavailableTitle')}
      message={translate(`billing.store.${billing.store}.unavailable`)}
      actionLabel={translate('common.tryAgain')}
      onAction={refetch}
    />
  );
}
