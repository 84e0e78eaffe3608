import {useSession} from '../../data/session/SessionContext';

export function useIsOwnRequest(request) {
  return request.addedById === useSession().userId;
}
