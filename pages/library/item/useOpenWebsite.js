import {Linking} from 'react-native';

import {useSnackbar} from '../../../components/popups/useSnackbar';
import {translate} from '../../../logic/localization/translate';

/** Returns a function that opens a URL in the device's browser. */
export function useOpenWebsite() {
  const {showSnackbar} = useSnackbar();
  return (url) =>
    Linking.openURL(url).catch(() =>
      showSnackbar({message: translate('library.item.linkFailed')}),
    );
}
