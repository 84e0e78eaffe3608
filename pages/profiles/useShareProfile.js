import {useShareMessage} from '../../components/useShareMessage';
import {useOwnProfile} from '../../data/ownProfile';
import {translate} from '../../logic/localization/translate';

/** Returns the function that shares the link to the member's own profile. */
export function useShareProfile() {
  const {handle} = useOwnProfile();
  const shareMessage = useShareMessage();

  return () =>
    shareMessage({
      message: translate('profiles.share.message', {
        handle,
        link: `streamside://people/${handle}`,
      }),
      copiedMessage: translate('profiles.share.copied'),
    });
}
