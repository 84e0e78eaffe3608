import {useHiddenUserIds} from '../../../data/blocks';
import {usePost} from '../../../data/feed/posts';
import {listVisibleContent} from '../../../logic/feed/visibility';

/** Returns the fields of `usePost`, with null `data` for a post that is hidden from the member. */
export function useVisiblePost(group, postId) {
  const {data: post, ...query} = usePost({groupId: group.id, postId});
  const hiddenUserIds = useHiddenUserIds();
  return {
    ...query,
    data:
      post &&
      (listVisibleContent([post], {role: group.role, hiddenUserIds})[0] ??
        null),
  };
}
