import {GroupGate} from '../../groups/GroupGate';
import {PostForm} from './PostForm';
import {SavedPostEditor} from './SavedPostEditor';

/** Edits the post `postId`, or creates one of `kind`. */
export function PostEditorPage({route}) {
  const {groupId, postId, kind} = route.params;
  return (
    <GroupGate groupId={groupId}>
      {(group) =>
        postId ? (
          <SavedPostEditor key={postId} group={group} postId={postId} />
        ) : (
          <PostForm
            group={group}
            kind={kind === 'resource' ? 'resource' : 'post'}
          />
        )
      }
    </GroupGate>
  );
}
