import {setStringAsync} from 'expo-clipboard';
import {Share} from 'react-native';

import {useSnackbar} from '../../components/popups/useSnackbar';
import {useOwnProfile} from '../../data/ownProfile';
import {translate} from '../../logic/localization/translate';

/** Returns the function that shares the link to the member's own profile. */
export function useShareProfile() {
  const {handle} = useOwnProfile();
  const {showSnackbar} = useSnackbar();

  return async function shareProfile() {
    const message = translate('profiles.share.message', {
      handle,
      link: `streamside://people/${handle}`,
    });
    try {
      await Share.share({message});
    } catch (error) {
      if (error.name !== 'AbortError') {
        await setStringAsync(message);
        showSnackbar({message: translate('profiles.share.copied')});
      }
    }
  };
}
