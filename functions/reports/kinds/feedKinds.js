import {documentIdSchema, generatedIdSchema} from '../../domain/ids.js';
import {parsePostAttachments} from '../../domain/posts.js';
import {
  getCommentReference,
  getPostReference,
} from '../../feed/feedReferences.js';
import {removeComment, removePost} from '../../feed/removeContent.js';
import {readRole} from '../../groups/requireRole.js';
import {joinTexts} from './joinTexts.js';

function createFeedKind({idFields, getReference, copyContent, removeTarget}) {
  return {
    targetFields: {groupId: generatedIdSchema, ...idFields},

    async readTarget({firestore, userId, target}) {
      const {groupId} = target;
      const [role, snapshot] = await Promise.all([
        readRole({firestore, groupId, userId}),
        getReference(firestore, target).get(),
      ]);
      if (!role || !snapshot.exists) {
        return null;
      }
      return {
        reportedUserId: snapshot.get('authorId'),
        groupId,
        content: copyContent(snapshot.data()),
      };
    },

    removeTarget,
  };
}

export const postKind = createFeedKind({
  idFields: {postId: documentIdSchema},
  getReference: getPostReference,
  copyContent: (post) => ({
    title: post.title,
    text: joinTexts([post.body, post.url]),
    attachments: parsePostAttachments(post),
  }),
  removeTarget: removePost,
});

export const commentKind = createFeedKind({
  idFields: {postId: documentIdSchema, commentId: documentIdSchema},
  getReference: getCommentReference,
  copyContent: (comment) => ({text: comment.body}),
  removeTarget: removeComment,
});
