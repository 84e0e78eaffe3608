import {useEffect} from 'react';

import {
  getLocalDate,
  isKnownTimeZone,
  resolveTimeZone,
} from '../logic/calendar/timeZones';
import {useServices} from '../services/ServicesContext';
import {useClockValue} from '../services/useClockValue';
import {useUpdateUser, useUserField} from './users';

export function getDeviceTimeZone(locale, now) {
  return resolveTimeZone({
    timeZone: locale.getTimeZone(),
    utcOffsetMinutes: -new Date(now).getTimezoneOffset(),
    instant: now,
  });
}

/**
 * Returns the zone that the member picked, or null to follow the device. A zone
 * picked in a newer version of the app can be unknown to this one.
 */
export function getSelectedTimeZone({timeZone, isTimeZoneAutomatic}) {
  return !isTimeZoneAutomatic && isKnownTimeZone(timeZone) ? timeZone : null;
}

export function useDeviceTimeZone() {
  const {locale} = useServices();
  return useClockValue((now) => getDeviceTimeZone(locale, now));
}

export function useSelectedTimeZone() {
  return getSelectedTimeZone({
    timeZone: useUserField('timeZone'),
    isTimeZoneAutomatic: useUserField('isTimeZoneAutomatic'),
  });
}

/** Returns the device's time zone, unless the member picked one. */
export function useTimeZone() {
  const deviceTimeZone = useDeviceTimeZone();
  return useSelectedTimeZone() ?? deviceTimeZone;
}

/** Returns a function from a selected zone, or null, to the user fields that store it. */
export function useGetTimeZoneFields() {
  const deviceTimeZone = useDeviceTimeZone();
  return (selectedTimeZone) => ({
    timeZone: selectedTimeZone ?? deviceTimeZone,
    isTimeZoneAutomatic: selectedTimeZone === null,
  });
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
