import {isModerator} from '@streamside/functions/domain/groups';

import {ActionSheet} from '../../../components/popups/ActionSheet';
import {usePopup} from '../../../components/popups/usePopup';
import {useSession} from '../../../data/session/SessionContext';
import {translate} from '../../../logic/localization/translate';
import {BlockSheet} from '../../friends/BlockSheet';
import {createBlockAction} from '../../friends/createBlockAction';
import {createReportAction} from '../../reports/createReportAction';
import {ReportSheet} from '../../reports/ReportSheet';
import {FunctionConfirmationSheet} from '../../sync/FunctionConfirmationSheet';
import {createEditAction, createRemoveAction} from '../contentActions';
import {CommentEditor} from './CommentEditor';

/** Shows the actions on the comment in the popup `menu`. Keep it mounted: its sheets outlast the menu. */
export function CommentActions({group, post, menu}) {
  const {userId} = useSession();
  const editor = usePopup();
  const removal = usePopup();
  const report = usePopup();
  const block = usePopup();

  function listActions(comment) {
    const input = {groupId: group.id, postId: post.id, commentId: comment.id};
    const isAuthor = comment.authorId === userId;
    const textKey = isAuthor ? 'comment.delete' : 'comment.remove';
    return [
      isAuthor && createEditAction(() => editor.open(comment)),
      (isAuthor || isModerator(group.role)) &&
        createRemoveAction(textKey, () => removal.open({textKey, input})),
      !isAuthor &&
        createReportAction(() => report.open({kind: 'comment', ...input})),
      !isAuthor &&
        !comment.isHidden &&
        createBlockAction(() => block.open(comment.authorId)),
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
      {report.isOpen && (
        <ReportSheet target={report.value} onClose={report.close} />
      )}
      {block.isOpen && (
        <BlockSheet userId={block.value} onClose={block.close} />
      )}
    </>
  );
}
