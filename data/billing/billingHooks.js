import {
  getSubscriptionStatus,
  HOST_PRODUCT_IDS,
} from '@streamside/functions/domain/billing';
import {useMutation, useQuery} from '@tanstack/react-query';
import {doc, getDocFromServer} from 'firebase/firestore';

import {listOffers} from '../../logic/billing/offers';
import {useServices} from '../../services/ServicesContext';
import {useClockValue} from '../../services/useClockValue';
import {useIsOnline} from '../../services/useIsOnline';
import {useMyGroups} from '../groups';
import {useUserField} from '../users';
import {purchaseSubscription, restoreSubscription} from './purchases';

/** Returns the member's `{store, productId, status, expiresAt, willRenew}` at the current time, or null. */
export function useSubscription() {
  const subscription = useUserField('subscription');
  const status = useClockValue(
    (now) => subscription && getSubscriptionStatus(subscription, now),
  );
  return subscription ? {...subscription, status} : null;
}

/** Queries the `listOffers` of the phone's store. */
export function useOffers() {
  const {billing} = useServices();
  const isOnline = useIsOnline();
  return useQuery({
    queryKey: ['billingOffers'],
    queryFn: () => billing.getProducts(Object.values(HOST_PRODUCT_IDS)),
    select: listOffers,
    enabled: isOnline,
    retry: false,
  });
}

export function usePurchaseSubscription() {
  const services = useServices();
  return useMutation({
    mutationFn: (productId) => purchaseSubscription(services, productId),
  });
}

export function useRestoreSubscription() {
  const services = useServices();
  return useMutation({mutationFn: () => restoreSubscription(services)});
}

/** Queries the member count of the largest group that the member hosts. */
export function useLargestGroupSize() {
  const {backend} = useServices();
  const isOnline = useIsOnline();
  const {data: groups = []} = useMyGroups();
  const groupIds = groups.filter(({role}) => role === 'host').map(({id}) => id);
  return useQuery({
    queryKey: ['largestGroupSize', groupIds],
    async queryFn() {
      const snapshots = await Promise.all(
        groupIds.map((groupId) =>
          getDocFromServer(doc(backend.firestore, 'groups', groupId)),
        ),
      );
      return Math.max(0, ...snapshots.map((group) => group.get('memberCount')));
    },
    enabled: isOnline || groupIds.length === 0,
  });
}
