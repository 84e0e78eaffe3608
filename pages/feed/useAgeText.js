import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
} from '@streamside/functions/domain/durations';

import {useFormatInstant} from '../../data/useFormatInstant';
import {translate} from '../../logic/localization/translate';
import {useClockValue} from '../../services/useClockValue';

function formatAge(ageMs) {
  if (ageMs < MINUTE_MS) {
    return translate('feed.age.now');
  }
  if (ageMs < HOUR_MS) {
    return translate('feed.age.minutes', {
      count: Math.floor(ageMs / MINUTE_MS),
    });
  }
  return ageMs < DAY_MS
    ? translate('feed.age.hours', {count: Math.floor(ageMs / HOUR_MS)})
    : translate('feed.age.days', {count: Math.floor(ageMs / DAY_MS)});
}

/** Returns text such as "2 hours ago", or the date of an `instant` more than a week old. */
export function useAgeText(instant) {
  const formatInstant = useFormatInstant();
  return useClockValue((now) =>
    now - instant < 7 * DAY_MS
      ? formatAge(now - instant)
      : formatInstant(instant),
  );
}
