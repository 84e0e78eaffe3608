import {STAFF_ROLES} from '@streamside/functions/domain/roles';
import {useQuery} from '@tanstack/react-query';

import {useServices} from '../../services/ServicesContext';
import {useSession} from '../session/SessionContext';

/** Refreshes the token, so that a role granted since sign-in counts. */
async function fetchStaffRoles(auth) {
  await auth.authStateReady();
  const {claims} = await auth.currentUser.getIdTokenResult(true);
  return STAFF_ROLES.filter((role) => claims[role] === true);
}

/** Queries the names of the signed-in account's roles, once per page load. */
export function useStaffRoles() {
  const {backend} = useServices();
  return useQuery({
    queryKey: ['staffRoles', useSession().userId],
    queryFn: () => fetchStaffRoles(backend.auth),
    staleTime: Infinity,
    retry: false,
  });
}
