/** Returns the part of the day that contains `time` (`HH:mm`). */
export function getDayPeriod(time) {
  if (time < '04:00' || time >= '17:00') {
    return 'evening';
  }
  return time < '12:00' ? 'morning' : 'afternoon';
}

const HONORIFIC_PATTERN =
  /^(mrs?|ms|miss|dr|rev(erend)?|pastor|fr|father|sr|sister|br|brother|deacon|elder|bishop)\.?$/i;

/** Returns the first word of `displayName`, with the honorifics before it. */
export function getFirstName(displayName) {
  const words = displayName.trim().split(/\s+/);
  const nameIndex = words.findIndex((word) => !HONORIFIC_PATTERN.test(word));
  return (nameIndex < 0 ? words : words.slice(0, nameIndex + 1)).join(' ');
}
