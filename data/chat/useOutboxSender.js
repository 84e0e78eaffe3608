import {useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';

import {useServices} from '../../services/ServicesContext';
import {useSession} from '../session/SessionContext';
import {cacheSentMessage} from './messages';
import {startOutboxSender} from './outboxSender';
import {sendMessage} from './sendMessage';

/** Sends the outbox while mounted, whichever screen is open. */
export function useOutboxSender() {
  const {backend, crashReporter, network} = useServices();
  const {store, mediaStore} = useSession();
  const queryClient = useQueryClient();

  useEffect(
    () =>
      startOutboxSender({
        store,
        mediaStore,
        network,
        async sendEntry(entry) {
          await sendMessage(backend.firestore, entry);
          cacheSentMessage(queryClient, entry);
        },
        onError: crashReporter.recordError,
      }),
    [backend, crashReporter, network, store, mediaStore, queryClient],
  );
}
