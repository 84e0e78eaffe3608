import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {AppState} from 'react-native';

import {useServices} from '../../services/ServicesContext';

const QUERY_KEY = ['notificationPermission'];

/** Returns `granted`, `denied`, `undetermined` or `unsupported`; undefined while it loads. */
export function useNotificationPermission() {
  const {push} = useServices();
  const {data: permission, refetch} = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => push.getPermission(),
  });
  // The member may have changed it in the system settings.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => refetch());
    return () => subscription.remove();
  }, [refetch]);
  return permission;
}

/** Returns a mutation that shows the system prompt if it is unanswered. Its data is the answer, or null. */
export function useRequestNotificationPermission() {
  const {crashReporter, push} = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async () =>
      (await push.getPermission()) === 'undetermined' ? push.register() : null,
    onSuccess: () => queryClient.invalidateQueries({queryKey: QUERY_KEY}),
    onError: (error) => crashReporter.recordError(error),
  });
}
