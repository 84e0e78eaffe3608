import {useEffect} from 'react';

import {useDeviceTimeZone} from '../data/localTime';
import {useNotificationPermission} from '../data/notifications/permission';
import {clearSchedule} from '../data/notifications/rebuildSchedule';
import {startScheduler} from '../data/notifications/startScheduler';
import {useSession, useSessionStatus} from '../data/session/SessionContext';
import {useServices} from '../services/ServicesContext';

/** Keeps the device's notifications current while signed in, and cancels them once signed out. */
export function NotificationScheduler() {
  const services = useServices();
  const session = useSession();
  const status = useSessionStatus();
  const permission = useNotificationPermission();
  const deviceTimeZone = useDeviceTimeZone();

  // A new permission or time zone restarts the scheduler, which rebuilds.
  useEffect(() => {
    if (session && permission) {
      const {store, userId} = session;
      return startScheduler({services, store, userId});
    }
  }, [services, session, permission, deviceTimeZone]);

  useEffect(() => {
    if (['signedOut', 'revoked', 'deleted'].includes(status)) {
      clearSchedule(services).catch(services.crashReporter.recordError);
    }
  }, [services, status]);

  return null;
}
