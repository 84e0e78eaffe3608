import {getStateFromPath} from '@react-navigation/native';
import {useEffect, useState} from 'react';

import {useServices} from '../services/ServicesContext';
import {createLinkConfig} from './linkConfig';
import {LEGAL_ROUTES, SIGNED_OUT_ROUTES} from './routes/accountRoutes';

const PUBLIC_ROUTES = [...SIGNED_OUT_ROUTES, ...LEGAL_ROUTES].filter(
  ({continuesAfterSignIn}) => !continuesAfterSignIn,
);

/** Returns the state of `path` in `routes`, unless it also opens while signed out. */
function parseMemberLink(path, routes) {
  if (!path || getStateFromPath(path, createLinkConfig(PUBLIC_ROUTES))) {
    return undefined;
  }
  return getStateFromPath(path, createLinkConfig(routes));
}

/**
 * Returns the first navigation state of the member's `routes`: the link that was
 * opened before signing in, with `startRouteName` above it if given.
 */
export function useInitialState(routes, startRouteName) {
  const {launchLink} = useServices();
  const [linkState] = useState(() =>
    parseMemberLink(launchLink?.getPath(), routes),
  );
  useEffect(() => launchLink?.clearPath(), [launchLink]);

  if (!startRouteName) {
    return linkState;
  }
  const lowerRoutes = linkState?.routes ?? [{name: routes[0].name}];
  return {
    index: lowerRoutes.length,
    routes: [...lowerRoutes, {name: startRouteName}],
  };
}
