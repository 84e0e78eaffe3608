/** Returns the part of the day that contains `time` (`HH:mm`). */
export function getDayPeriod(time) {
  if (time < '04:00' || time >= '17:00') {
    return 'evening';
  }
  return time < '12:00' ? 'morning' : 'afternoon';
}

export function getFirstName(displayName) {
  return displayName.trim().split(/\s+/)[0];
}
