import {useEffect} from 'react';

import {useServices} from '../../services/ServicesContext';
import {useSession} from '../session/SessionContext';
import {announceInbox, INBOX_COLLECTIONS} from './announceInbox';

/** Announces inbox items as they arrive, while the app runs. */
export function useInboxAnnouncements() {
  const services = useServices();
  const {store, userId} = useSession();

  useEffect(() => {
    let isStopped = false;

    function requestAnnouncement() {
      announceInbox({services, store, userId}).catch((error) => {
        // Sign-out closes the store under a running announcement.
        if (!isStopped) {
          services.crashReporter.recordError(error);
        }
      });
    }

    requestAnnouncement();
    const unsubscribe = store.subscribe(({collection}) => {
      if ([...INBOX_COLLECTIONS, 'cachedConversations'].includes(collection)) {
        requestAnnouncement();
      }
    });
    return () => {
      isStopped = true;
      unsubscribe();
    };
  }, [services, store, userId]);
}
