import {getCellCenter, roundToCell} from '@streamside/functions/domain/mapGrid';
import {
  keepPreviousData,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';
import {doc} from 'firebase/firestore';

import {isLocationRequired} from '../logic/nearby/presence';
import {useServices} from '../services/ServicesContext';
import {callFunction} from './backend/callFunction';
import {useFunctionMutation} from './backend/useFunctionMutation';
import {useSerialQuery} from './backend/useSerialQuery';
import {useHiddenUserIds} from './blocks';
import {getLiveQueryKey, useLiveQuery} from './liveQuery';
import {useSession} from './session/SessionContext';

function getPresenceKey(userId) {
  return ['mapPresence', userId];
}

/** Listens to the member's own presence; `data` is null while Nearby is off. */
export function useMapPresence() {
  const {userId} = useSession();
  return useLiveQuery({
    key: getPresenceKey(userId),
    createSource: (firestore) => doc(firestore, 'mapPresence', userId),
  });
}

/** Returns a mutation of `{settings, movesPin}`, which reads the device's location only when it must. */
export function useSaveMapPresence(presence, options) {
  const {backend, location} = useServices();
  const {userId} = useSession();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn({settings, movesPin}) {
      const {precision} = settings;
      const cell =
        movesPin || isLocationRequired(presence, precision)
          ? await location.readCell(precision)
          : roundToCell(getCellCenter(presence), precision);
      const fields = {...settings, ...cell};
      await callFunction(backend, 'saveMapPresence', fields);
      // The form closes now, which can be before the listener reports the write.
      queryClient.setQueryData(getLiveQueryKey(getPresenceKey(userId)), fields);
    },
    ...options,
  });
}

export function useDeleteMapPresence() {
  return useFunctionMutation('deleteMapPresence');
}

/** Returns `{data, error, retry}` of the callable `listNearbyPeople` for `{region, churchText, groupId}`. */
export function useNearbyPeople(filters) {
  const hiddenUserIds = useHiddenUserIds();
  return useSerialQuery({
    name: 'listNearbyPeople',
    input: filters,
    // The result on screen can predate a block.
    select: ({people, isTruncated}) => ({
      people: people.filter(({userId}) => !hiddenUserIds.has(userId)),
      isTruncated,
    }),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}
