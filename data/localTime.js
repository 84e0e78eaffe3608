import {useEffect} from 'react';

import {getLocalDate} from '../logic/calendar/timeZones';
import {useServices} from '../services/ServicesContext';
import {useClockValue} from '../services/useClockValue';
import {useUpdateUser, useUserField} from './users';

export function useDeviceTimeZone() {
  const {locale} = useServices();
  return useClockValue(() => locale.getTimeZone());
}

/** Returns the device's time zone, unless the member picked one. */
export function useTimeZone() {
  const deviceTimeZone = useDeviceTimeZone();
  const storedTimeZone = useUserField('timeZone');
  return useUserField('isTimeZoneAutomatic') ? deviceTimeZone : storedTimeZone;
}

/** Returns the member's `YYYY-MM-DD` date, and renders again at midnight. */
export function useToday() {
  const timeZone = useTimeZone();
  return useClockValue((now) => getLocalDate(now, timeZone));
}

/**
 * Stores the device's zone while the member follows it. It ignores changes to
 * the stored zone, or two devices in different zones would overwrite it forever.
 */
export function useDeviceTimeZoneSync() {
  const deviceTimeZone = useDeviceTimeZone();
  const isAutomatic = useUserField('isTimeZoneAutomatic');
  const {mutate: updateUser} = useUpdateUser();
  useEffect(() => {
    if (isAutomatic) {
      updateUser({timeZone: deviceTimeZone});
    }
  }, [deviceTimeZone, isAutomatic, updateUser]);
}
