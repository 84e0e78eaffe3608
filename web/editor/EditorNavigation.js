import {useSessionStatus} from '../../data/session/SessionContext';
import {RootNavigation} from '../../navigation/RootNavigation';
import {RouteStack} from '../../navigation/RouteStack';
import {ThemedNavigationContainer} from '../../navigation/ThemedNavigationContainer';
import {PasswordResetPage} from '../../pages/account/PasswordResetPage';
import {SignInPage} from '../../pages/account/SignInPage';
import {EntryLayout} from './access/EntryLayout';
import {StaffNavigation} from './StaffNavigation';

const SIGNED_OUT_ROUTES = [
  {name: 'SignIn', path: 'editor', component: SignInPage},
  {
    name: 'PasswordReset',
    path: 'editor/reset-password',
    component: PasswordResetPage,
  },
];

/** Chooses the screens that the session's status allows. */
export function EditorNavigation() {
  switch (useSessionStatus()) {
    case 'signedIn':
      return <StaffNavigation />;
    case 'updateRequired':
    case 'failed':
      return <RootNavigation />;
    default:
      return (
        <EntryLayout>
          <ThemedNavigationContainer routes={SIGNED_OUT_ROUTES}>
            <RouteStack routes={SIGNED_OUT_ROUTES} />
          </ThemedNavigationContainer>
        </EntryLayout>
      );
  }
}
