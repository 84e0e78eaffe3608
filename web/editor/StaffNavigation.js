import {ErrorState} from '../../components/states/ErrorState';
import {Skeleton} from '../../components/states/Skeleton';
import {useStaffRoles} from '../../data/editor/staffRoles';
import {RouteStack} from '../../navigation/RouteStack';
import {ThemedNavigationContainer} from '../../navigation/ThemedNavigationContainer';
import {EntryLayout} from './access/EntryLayout';
import {NoRoleState} from './access/NoRoleState';
import {ROUTES_BY_ROLE} from './routes';

/** Renders the routes of the account's roles. The server checks the role of every request again. */
export function StaffNavigation() {
  const {data: roles, error, refetch} = useStaffRoles();

  if (!roles) {
    return (
      <EntryLayout>
        {error ? <ErrorState onRetry={refetch} /> : <Skeleton />}
      </EntryLayout>
    );
  }
  if (roles.length === 0) {
    return (
      <EntryLayout>
        <NoRoleState />
      </EntryLayout>
    );
  }
  const routes = roles.flatMap((role) => ROUTES_BY_ROLE[role]);
  return (
    <ThemedNavigationContainer routes={routes}>
      <RouteStack routes={routes} />
    </ThemedNavigationContainer>
  );
}
