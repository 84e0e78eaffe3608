import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {
  createContext,
  useContext,
  useEffect,
  useState,
  useSyncExternalStore,
} from 'react';

import {useServices} from '../../services/ServicesContext';
import {createSessionManager} from './sessionManager';

const SessionManagerContext = createContext(null);
const SessionStateContext = createContext(null);

// Requests fail with a visible error while offline instead of pausing unseen.
const DEFAULT_OPTIONS = {
  queries: {networkMode: 'always'},
  mutations: {networkMode: 'always'},
};

/** Provides the session and the query cache. */
export function SessionProvider({children}) {
  const services = useServices();
  const [queryClient] = useState(
    () => new QueryClient({defaultOptions: DEFAULT_OPTIONS}),
  );
  const [manager] = useState(() =>
    createSessionManager({services, queryClient}),
  );
  const state = useSyncExternalStore(manager.subscribe, manager.getState);

  useEffect(() => {
    const stopManager = manager.start();
    return () => {
      stopManager().then(() => queryClient.clear());
    };
  }, [manager, queryClient]);

  return (
    <QueryClientProvider client={queryClient}>
      <SessionManagerContext value={manager}>
        <SessionStateContext value={state}>{children}</SessionStateContext>
      </SessionManagerContext>
    </QueryClientProvider>
  );
}

export function useSessionManager() {
  return useContext(SessionManagerContext);
}

export function useSessionStatus() {
  return useContext(SessionStateContext).status;
}

/** Returns `{userId, email, store, sync, mediaStore}`, or null while nobody is signed in. */
export function useSession() {
  return useContext(SessionStateContext).session;
}
