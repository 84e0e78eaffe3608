import {useEffect, useEffectEvent} from 'react';
import {AppState} from 'react-native';

/** Calls `onChange` each time the app enters `expectedState`. */
export function useAppStateChange(expectedState, onChange) {
  const notifyChange = useEffectEvent(onChange);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === expectedState) {
        notifyChange();
      }
    });
    return () => subscription.remove();
  }, [expectedState]);
}
