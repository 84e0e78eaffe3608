import {useNavigation} from '@react-navigation/native';
import {isModerator} from '@streamside/functions/domain/groups';

import {ActionSheet} from '../../components/popups/ActionSheet';
import {usePopup} from '../../components/popups/usePopup';
import {useShowRefusal} from '../../components/popups/useShowRefusal';
import {useSnackbar} from '../../components/popups/useSnackbar';
import {usePinPost} from '../../data/feed/posts';
import {useSession} from '../../data/session/SessionContext';
import {translate} from '../../logic/localization/translate';
import {SafetySheets} from '../reports/SafetySheets';
import {useSafetyActions} from '../reports/useSafetyActions';
import {FunctionConfirmationSheet} from '../sync/FunctionConfirmationSheet';
import {createEditAction, createRemoveAction} from './contentActions';

/** Shows the actions on the post in the popup `menu`. Keep it mounted: its sheets outlast the menu and the post. */
export function PostActions({group, menu, onRemoved}) {
  const navigation = useNavigation();
  const {userId} = useSession();
  const {showSnackbar} = useSnackbar();
  const showRefusal = useShowRefusal('feed');
  const {mutate: pinPost} = usePinPost();
  const removal = usePopup();
  const safety = useSafetyActions();

  function listActions(post) {
    const input = {groupId: group.id, postId: post.id};
    const isAuthor = post.authorId === userId;
    const canModerate = isModerator(group.role);
    const pinKey = post.pinned ? 'feed.unpin' : 'feed.pin';
    const textKey = `${post.kind}.${isAuthor ? 'delete' : 'remove'}`;
    return [
      canModerate && {
        icon: post.pinned ? 'pin-off-outline' : 'pin-outline',
        label: translate(`${pinKey}.action`),
        onPress: () =>
          pinPost(
            {...input, pinned: !post.pinned},
            {
              onSuccess: () =>
                showSnackbar({message: translate(`${pinKey}.done`)}),
              onError: showRefusal,
            },
          ),
      },
      isAuthor &&
        createEditAction(() => navigation.navigate('PostEditor', input)),
      (isAuthor || canModerate) &&
        createRemoveAction(textKey, () => removal.open({textKey, input})),
      ...safety.listActions(post.authorId, {kind: 'post', ...input}),
    ].filter(Boolean);
  }

  return (
    <>
      {menu.isOpen && (
        <ActionSheet
          title={translate(`feed.${menu.value.kind}.actions`)}
          actions={listActions(menu.value)}
          onClose={menu.close}
          testID="postActions"
        />
      )}
      {removal.isOpen && (
        <FunctionConfirmationSheet
          feature="feed"
          functionName="removePost"
          {...removal.value}
          isDestructive
          testID="removalSheet"
          onClose={removal.close}
          onSuccess={onRemoved}
        />
      )}
      <SafetySheets safety={safety} />
    </>
  );
}
