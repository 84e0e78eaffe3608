import {DEFAULT_REQUEST_COUNT} from '../logic/prayer/guidedPrayer';
import {useUserField} from './users';

/** Returns the member's choices, with `requestCount` limited to `openCount`. */
export function useGuidedPrayerSettings(openCount) {
  const savedCount = useUserField('guidedPrayerCount') ?? DEFAULT_REQUEST_COUNT;
  const timerMinutes = useUserField('guidedPrayerMinutes') ?? 0;
  return {requestCount: Math.min(savedCount, openCount), timerMinutes};
}
