import {useDisplayName} from '../../data/profiles';
import {useSession} from '../../data/session/SessionContext';
import {translate} from '../../logic/localization/translate';

/** Returns the name of `authorId`, or "You" for the signed-in member. */
export function useAuthorName(authorId) {
  const {userId} = useSession();
  const name = useDisplayName(authorId);
  return authorId === userId ? translate('chat.you') : name;
}
