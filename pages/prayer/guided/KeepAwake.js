import {useKeepAwake} from 'expo-keep-awake';

/** Prevents the screen from locking while it is mounted. */
export function KeepAwake() {
  // Deactivation rejects if Android destroyed the activity or a browser denied the lock.
  useKeepAwake('guidedPrayer', {suppressDeactivateWarnings: true});
  return null;
}
