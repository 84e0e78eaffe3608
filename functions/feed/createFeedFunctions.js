import {onDocumentWritten} from 'firebase-functions/firestore';
import {z} from 'zod';

import {createCallable} from '../callable/createCallable.js';
import {generatedIdSchema} from '../domain/ids.js';
import {handleCommentChange} from './handleCommentChange.js';
import {pinPost} from './pinPost.js';
import {updatePostSummary} from './postSummary.js';
import {removeComment, removePost} from './removeContent.js';

const POST_PATH = 'groups/{groupId}/posts/{postId}';

const postSchema = z.object({
  groupId: generatedIdSchema,
  postId: generatedIdSchema,
});

export function createFeedFunctions({firestore}) {
  const dependencies = {firestore};
  return {
    pinPost: createCallable({
      schema: postSchema.extend({pinned: z.boolean()}),
      handler: pinPost,
      dependencies,
    }),
    removePost: createCallable({
      schema: postSchema,
      handler: removePost,
      dependencies,
    }),
    removeComment: createCallable({
      schema: postSchema.extend({commentId: generatedIdSchema}),
      handler: removeComment,
      dependencies,
    }),
    summarizeComments: onDocumentWritten(
      {document: `${POST_PATH}/comments/{commentId}`, retry: true},
      ({params, data: {before, after}}) =>
        handleCommentChange({
          firestore,
          ...params,
          authorId: (after.exists ? after : before).get('authorId'),
          now: Date.now(),
        }),
    ),
    summarizeReactions: onDocumentWritten(
      {document: `${POST_PATH}/reactions/{userId}`, retry: true},
      ({params}) =>
        updatePostSummary({firestore, ...params, field: 'reactorIds'}),
    ),
  };
}
