import {useEffect, useState} from 'react';

import {useServices} from '../../../services/ServicesContext';
import {useAppStateChange} from './useAppStateChange';

/**
 * Asks for the `camera` or `microphone` once `isNeeded`, and returns `pending`,
 * `granted`, `denied` or `failed`. A grant in Settings is noticed on return.
 */
export function useMediaPermission(name, isNeeded = true) {
  const {media} = useServices();
  const [status, setStatus] = useState('pending');

  useEffect(() => {
    if (isNeeded) {
      media.requestPermission(name).then(
        (isGranted) => setStatus(isGranted ? 'granted' : 'denied'),
        () => setStatus('failed'),
      );
    }
  }, [media, name, isNeeded]);
  useAppStateChange('active', async () => {
    if (status === 'denied' && (await media.hasPermission(name))) {
      setStatus('granted');
    }
  });

  return isNeeded ? status : 'granted';
}
