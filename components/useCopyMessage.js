import {setStringAsync} from 'expo-clipboard';

import {translate} from '../logic/localization/translate';
import {useSnackbar} from './popups/useSnackbar';

/** Returns a function that copies `message` and shows `copiedMessage`, or reports that the browser refused. */
export function useCopyMessage() {
  const {showSnackbar} = useSnackbar();

  return async function copyMessage({message, copiedMessage}) {
    const isCopied = await setStringAsync(message);
    showSnackbar({
      message: isCopied ? copiedMessage : translate('common.copyFailed'),
    });
  };
}
