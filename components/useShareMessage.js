import {Share} from 'react-native';

import {useCopyMessage} from './useCopyMessage';

/** Returns a function that opens the share sheet, or without one copies `message` and shows `copiedMessage`. */
export function useShareMessage() {
  const copyMessage = useCopyMessage();

  return async function shareMessage({message, copiedMessage}) {
    try {
      await Share.share({message});
    } catch (error) {
      // AbortError means that the member dismissed the share sheet.
      if (error.name !== 'AbortError') {
        await copyMessage({message, copiedMessage});
      }
    }
  };
}
