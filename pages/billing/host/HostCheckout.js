import {BillingLinks} from './BillingLinks';
import {CheckoutNotice} from './CheckoutNotice';
import {StoreOffers} from './StoreOffers';
import {useCheckout} from './useCheckout';

export function HostCheckout({isSubscribed}) {
  const checkout = useCheckout(isSubscribed);

  return (
    <>
      <CheckoutNotice checkout={checkout} />
      {!isSubscribed && checkout.outcome !== 'unverified' && (
        <StoreOffers checkout={checkout} />
      )}
      <BillingLinks checkout={checkout} />
    </>
  );
}
