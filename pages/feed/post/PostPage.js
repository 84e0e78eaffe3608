import {GroupGate} from '../../groups/GroupGate';
import {PostLoader} from './PostLoader';

export function PostPage({route}) {
  const {groupId, postId} = route.params;
  return (
    <GroupGate groupId={groupId}>
      {(group) => <PostLoader key={postId} group={group} postId={postId} />}
    </GroupGate>
  );
}
