import {useCallback, useState} from 'react';

import {useSnackbar} from '../components/popups/useSnackbar';
import {ErrorFallback} from '../components/states/ErrorFallback';
import {useSignOutOnDeletion} from '../data/accountDeletion';
import {
  useSessionManager,
  useSessionStatus,
} from '../data/session/SessionContext';
import {useLocalWriteFailures} from '../data/sync/useLocalWriteFailures';
import {useUser, useUserField} from '../data/users';
import {hasFinishedFirstRun} from '../logic/account/firstRun';
import {translate} from '../logic/localization/translate';
import {UpdateRequiredPage} from '../pages/account/UpdateRequiredPage';
import {StartRouteContext} from '../pages/onboarding/StartRouteContext';
import {useServices} from '../services/ServicesContext';
import {MainNavigation} from './MainNavigation';
import {RouteStack} from './RouteStack';
import {
  DELETED_ROUTES,
  FIRST_RUN_ROUTES,
  LEGAL_ROUTES,
  SIGNED_OUT_ROUTES,
  SUSPENDED_ROUTES,
} from './routes/accountRoutes';
import {OWN_DATA_ROUTES} from './routes/ownDataRoutes';
import {ThemedNavigationContainer} from './ThemedNavigationContainer';

function StackNavigation({routes}) {
  return (
    <ThemedNavigationContainer routes={routes}>
      <RouteStack routes={routes} />
    </ThemedNavigationContainer>
  );
}

/** No link leads past consent and onboarding: the main routes do not exist before. */
function SignedInNavigation() {
  const [startRouteName, setStartRouteName] = useState(null);
  const {data: isOnboarded} = useUser({select: hasFinishedFirstRun});
  const isSuspended = useUserField('isSuspended');
  useSignOutOnDeletion();

  if (isSuspended) {
    return (
      <StackNavigation
        routes={[...SUSPENDED_ROUTES, ...OWN_DATA_ROUTES, ...LEGAL_ROUTES]}
      />
    );
  }
  if (isOnboarded) {
    return <MainNavigation startRouteName={startRouteName} />;
  }
  return (
    <StartRouteContext value={setStartRouteName}>
      <StackNavigation routes={[...FIRST_RUN_ROUTES, ...LEGAL_ROUTES]} />
    </StartRouteContext>
  );
}

function useWriteFailureSnackbar() {
  const {crashReporter} = useServices();
  const {showSnackbar} = useSnackbar();
  useLocalWriteFailures(
    useCallback(
      (error) => {
        crashReporter.recordError(error);
        showSnackbar({message: translate('navigation.writeFailed')});
      },
      [crashReporter, showSnackbar],
    ),
  );
}

/** Chooses the screens that the session's status allows. */
export function RootNavigation() {
  const status = useSessionStatus();
  const {restoreSession} = useSessionManager();
  useWriteFailureSnackbar();

  switch (status) {
    case 'signedIn':
      return <SignedInNavigation />;
    case 'deleted':
      return <StackNavigation routes={DELETED_ROUTES} />;
    case 'updateRequired':
      return <UpdateRequiredPage />;
    case 'failed':
      return <ErrorFallback onRetry={restoreSession} />;
    default:
      return (
        <StackNavigation routes={[...SIGNED_OUT_ROUTES, ...LEGAL_ROUTES]} />
      );
  }
}
