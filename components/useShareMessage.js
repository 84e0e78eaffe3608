import {setStringAsync} from 'expo-clipboard';
import {Share} from 'react-native';

import {useSnackbar} from './popups/useSnackbar';

/** Returns a function that opens the share sheet, or without one copies `message` and shows `copiedMessage`. */
export function useShareMessage() {
  const {showSnackbar} = useSnackbar();

  return async function shareMessage({message, copiedMessage}) {
    try {
      await Share.share({message});
    } catch (error) {
      // AbortError means that the member dismissed the share sheet.
      if (error.name !== 'AbortError') {
        await setStringAsync(message);
        showSnackbar({message: copiedMessage});
      }
    }
  };
}
