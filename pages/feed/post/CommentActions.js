import {isModerator} from '@streamside/functions/domain/groups';

import {ActionSheet} from '../../../components/popups/ActionSheet';
import {usePopup} from '../../../components/popups/usePopup';
import {useSession} from '../../../data/session/SessionContext';
import {translate} from '../../../logic/localization/translate';
import {SafetySheets} from '../../reports/SafetySheets';
import {useSafetyActions} from '../../reports/useSafetyActions';
import {FunctionConfirmationSheet} from '../../sync/FunctionConfirmationSheet';
import {createEditAction, createRemoveAction} from '../contentActions';
import {CommentEditor} from './CommentEditor';

/** Shows the actions on the comment in the popup `menu`. Keep it mounted: its sheets outlast the menu. */
export function CommentActions({group, post, menu}) {
  const {userId} = useSession();
  const editor = usePopup();
  const removal = usePopup();
  const safety = useSafetyActions();

  function listActions(comment) {
    const input = {groupId: group.id, postId: post.id, commentId: comment.id};
    const isAuthor = comment.authorId === userId;
    const textKey = isAuthor ? 'comment.delete' : 'comment.remove';
    return [
      isAuthor && createEditAction(() => editor.open(comment)),
      (isAuthor || isModerator(group.role)) &&
        createRemoveAction(textKey, () => removal.open({textKey, input})),
      ...safety.listActions(comment.authorId, {kind: 'comment', ...input}),
    ].filter(Boolean);
  }

  return (
    <>
      {menu.isOpen && (
        <ActionSheet
          title={translate('feed.comment.actions')}
          actions={listActions(menu.value)}
          onClose={menu.close}
          testID="commentActions"
        />
      )}
      {editor.isOpen && (
        <CommentEditor
          post={post}
          comment={editor.value}
          onClose={editor.close}
        />
      )}
      {removal.isOpen && (
        <FunctionConfirmationSheet
          feature="feed"
          functionName="removeComment"
          {...removal.value}
          isDestructive
          testID="removalSheet"
          onClose={removal.close}
        />
      )}
      <SafetySheets safety={safety} />
    </>
  );
}
