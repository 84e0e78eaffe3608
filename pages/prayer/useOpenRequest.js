import {useNavigation} from '@react-navigation/native';

import {useIsOwnRequest} from './useIsOwnRequest';

/** Returns the function that opens `request`, own or shared. `groupId` opens it as that group sees it. */
export function useOpenRequest(request, groupId) {
  const navigation = useNavigation();
  const {id: requestId, addedById: ownerId} = request;

  return useIsOwnRequest(request)
    ? () => navigation.navigate('PrayerDetail', {requestId})
    : () => navigation.navigate('SharedPrayer', {ownerId, requestId, groupId});
}
