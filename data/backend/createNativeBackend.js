import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {getReactNativePersistence} from 'firebase/auth';

import {createBackend} from './createBackend';

export function createNativeBackend(firebaseConfig) {
  const persistence = getReactNativePersistence(createAsyncStorage('auth'));
  return createBackend({firebaseConfig, persistence});
}
