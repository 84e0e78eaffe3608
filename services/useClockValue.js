import {MINUTE_MS} from '@streamside/functions/domain/durations';
import {useCallback, useSyncExternalStore} from 'react';
import {AppState} from 'react-native';

import {useServices} from './ServicesContext';

function subscribeToMinutes(clock, listener) {
  let timer;
  function handleTick() {
    clearTimeout(timer);
    timer = setTimeout(handleTick, MINUTE_MS - (clock.getNow() % MINUTE_MS));
    listener();
  }
  handleTick();
  // Timers do not run in the background.
  const subscription = AppState.addEventListener('change', handleTick);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

/**
 * Returns `selectValue(now)`, a primitive, evaluated each minute and on return
 * to the foreground. The component renders again only when the value changes.
 */
export function useClockValue(selectValue) {
  const {clock} = useServices();
  const subscribeToClock = useCallback(
    (listener) => subscribeToMinutes(clock, listener),
    [clock],
  );
  return useSyncExternalStore(subscribeToClock, () =>
    selectValue(clock.getNow()),
  );
}
