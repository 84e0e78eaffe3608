import {usePost} from '../../../data/feed/posts';
import {GroupGate} from '../../groups/GroupGate';
import {MissingPostPage} from '../MissingPostPage';
import {ReactorList} from './ReactorList';

export function PostReactionsPage({route}) {
  const {groupId, postId} = route.params;
  const query = usePost({groupId, postId});
  return (
    <GroupGate groupId={groupId}>
      {() =>
        query.data ? (
          <ReactorList post={query.data} />
        ) : (
          <MissingPostPage query={query} />
        )
      }
    </GroupGate>
  );
}
