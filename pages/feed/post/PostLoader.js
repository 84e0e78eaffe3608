import {useNavigation} from '@react-navigation/native';

import {usePopup} from '../../../components/popups/usePopup';
import {MissingPostPage} from '../MissingPostPage';
import {PostActions} from '../PostActions';
import {PostThread} from './PostThread';
import {useVisiblePost} from './useVisiblePost';

export function PostLoader({group, postId}) {
  const navigation = useNavigation();
  const query = useVisiblePost(group, postId);
  const menu = usePopup();

  return (
    <>
      {query.data ? (
        <PostThread group={group} post={query.data} onOpenActions={menu.open} />
      ) : (
        <MissingPostPage query={query} />
      )}
      <PostActions group={group} menu={menu} onRemoved={navigation.goBack} />
    </>
  );
}
