import {Mutex} from 'async-mutex';
import {useEffect} from 'react';
import {AppState} from 'react-native';

import {useServices} from '../../services/ServicesContext';
import {completeUnfinishedPurchases} from './purchases';

/** Completes unfinished purchases at launch, in the foreground, on reconnection and on a store update. */
export function usePurchaseRecovery() {
  const {backend, billing, crashReporter, network} = useServices();

  useEffect(() => {
    const mutex = new Mutex();

    function recoverPurchases() {
      if (network.getIsOnline()) {
        mutex
          .runExclusive(() => completeUnfinishedPurchases({backend, billing}))
          .catch(crashReporter.recordError);
      }
    }

    recoverPurchases();
    const unsubscribeFromStore = billing.onPurchaseUpdate(recoverPurchases);
    const unsubscribeFromNetwork = network.subscribe(recoverPurchases);
    const appStateSubscription = AppState.addEventListener(
      'change',
      (state) => {
        if (state === 'active') {
          recoverPurchases();
        }
      },
    );
    return () => {
      unsubscribeFromStore();
      unsubscribeFromNetwork();
      appStateSubscription.remove();
    };
  }, [backend, billing, crashReporter, network]);
}
