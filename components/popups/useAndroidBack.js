import {useEffect, useRef} from 'react';
import {BackHandler, Platform} from 'react-native';

/** Calls `onBack` instead of navigating when Android Back is pressed. */
export function useAndroidBack(onBack) {
  const onBackRef = useRef(onBack);

  useEffect(() => {
    onBackRef.current = onBack;
  }, [onBack]);

  // The newest subscription runs first, so each caller subscribes only once.
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onBackRef.current();
        return true;
      },
    );
    return () => subscription.remove();
  }, []);
}
