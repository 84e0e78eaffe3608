import {onDocumentWritten} from 'firebase-functions/firestore';
import {z} from 'zod';

import {createCallable} from '../callable/createCallable.js';
import {groupIdSchema} from '../domain/groups.js';
import {handleCommentChange} from './handleCommentChange.js';
import {pinPost} from './pinPost.js';
import {updatePostSummary} from './postSummary.js';
import {removeComment, removePost} from './removeContent.js';

const POST_PATH = 'groups/{groupId}/posts/{postId}';

const idSchema = z.string().regex(/^[A-Za-z0-9]{1,64}$/);
const postSchema = z.object({groupId: groupIdSchema, postId: idSchema});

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
      schema: postSchema.extend({commentId: idSchema}),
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
