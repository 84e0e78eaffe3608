import {keepPreviousData} from '@tanstack/react-query';

import {createConsent} from '../logic/account/consent';
import {getFirstRunStep} from '../logic/account/firstRun';
import {useServices} from '../services/ServicesContext';
import {useGetTimeZoneFields} from './localTime';
import {useSession} from './session/SessionContext';
import {useStoreMutation, useStoreQuery} from './sync/storeHooks';
import {useFirstPullStatus} from './sync/syncHooks';

export function useSaveConsent() {
  const {clock} = useServices();
  const {userId} = useSession();
  return useStoreMutation((store, values) => {
    const now = clock.getNow();
    return store.updateRecord('users', userId, (user) => ({
      createdAt: user.createdAt ?? now,
      consent: createConsent(values, now),
    }));
  });
}

/** Returns a mutation whose variables are the values of `onboardingSchema`. */
export function useSaveOnboarding() {
  const {clock} = useServices();
  const {userId} = useSession();
  const getTimeZoneFields = useGetTimeZoneFields();
  return useStoreMutation((store, {selectedTimeZone, ...fields}) =>
    store.saveRecord('users', userId, {
      ...fields,
      ...getTimeZoneFields(selectedTimeZone),
      onboardedAt: clock.getNow(),
    }),
  );
}

/**
 * Returns the result of `getFirstRunStep`. The record is read again after the
 * pull completes, because a cached null would select the consent step.
 */
export function useFirstRunStep() {
  const {userId} = useSession();
  const isPullComplete = useFirstPullStatus('users') === 'complete';
  const {data: step = 'pull'} = useStoreQuery({
    collection: 'users',
    key: ['firstRunStep', isPullComplete],
    readData: async (store) =>
      getFirstRunStep({
        user: await store.getRecord('users', userId),
        isPullComplete,
      }),
    placeholderData: keepPreviousData,
  });
  return step;
}
