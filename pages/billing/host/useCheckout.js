import {useEffect, useEffectEvent} from 'react';

import {useSnackbar} from '../../../components/popups/useSnackbar';
import {
  usePurchaseSubscription,
  useRestoreSubscription,
} from '../../../data/billing/billingHooks';
import {translate} from '../../../logic/localization/translate';

/** Returns the purchase and restore actions, with the `outcome` or `error` of the last one until `isSubscribed` changes. */
export function useCheckout(isSubscribed) {
  const {showSnackbar} = useSnackbar();
  const purchase = usePurchaseSubscription();
  const restore = useRestoreSubscription();

  function clearResults() {
    [purchase, restore]
      .filter((mutation) => !mutation.isPending)
      .forEach((mutation) => mutation.reset());
  }

  function startMutation({mutation, productId, successKey}) {
    clearResults();
    mutation.mutate(productId, {
      onSuccess(outcome) {
        if (outcome === 'subscribed') {
          showSnackbar({message: translate(successKey)});
        }
      },
    });
  }

  const handlePlanChange = useEffectEvent(clearResults);
  useEffect(() => {
    handlePlanChange();
  }, [isSubscribed]);

  return {
    outcome: purchase.data ?? restore.data,
    error: purchase.error ?? restore.error,
    isPurchasing: purchase.isPending,
    isRestoring: restore.isPending,
    startPurchase: (productId) =>
      startMutation({
        mutation: purchase,
        productId,
        successKey: 'billing.host.purchased',
      }),
    startRestore: () =>
      startMutation({mutation: restore, successKey: 'billing.host.restored'}),
  };
}
