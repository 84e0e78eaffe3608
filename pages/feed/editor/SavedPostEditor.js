import {useState} from 'react';

import {usePost} from '../../../data/feed/posts';
import {useSession} from '../../../data/session/SessionContext';
import {MissingPostPage} from '../MissingPostPage';
import {PostForm} from './PostForm';

export function SavedPostEditor({group, postId}) {
  const {userId} = useSession();
  const query = usePost({groupId: group.id, postId});
  // Fixed once loaded, so that typed text survives the removal of the post.
  const [post, setPost] = useState(null);
  if (!post && query.data?.authorId === userId) {
    setPost(query.data);
  }

  return post ? (
    <PostForm group={group} kind={post.kind} post={post} />
  ) : (
    <MissingPostPage query={query} />
  );
}
