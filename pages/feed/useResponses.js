import {useShowRefusal} from '../../components/popups/useShowRefusal';
import {useHiddenUserIds} from '../../data/blocks';
import {useOwnReaction} from '../../data/feed/reactions';
import {useSession} from '../../data/session/SessionContext';
import {summarizeResponses} from '../../logic/feed/visibility';

/** Returns the fields of `summarizeResponses` and `useOwnReaction` for `post`. */
export function useResponses(post) {
  const {userId} = useSession();
  const hiddenUserIds = useHiddenUserIds();
  const showRefusal = useShowRefusal('feed');
  const {hasReacted, toggleReaction} = useOwnReaction(post, {
    onError: showRefusal,
  });
  return {
    ...summarizeResponses({post, userId, hasReacted, hiddenUserIds}),
    hasReacted,
    toggleReaction,
  };
}
