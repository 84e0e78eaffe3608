import {createAsyncStorage} from '@react-native-async-storage/async-storage';

/**
 * Returns the key-value store called `name`: SQLite on iOS and Android,
 * IndexedDB in a browser. Its `setMany` is atomic.
 */
export function openStorage(name) {
  return createAsyncStorage(name);
}
