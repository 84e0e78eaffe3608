import {onDocumentCreated} from 'firebase-functions/firestore';
import {z} from 'zod';

import {createCallable} from '../callable/createCallable.js';
import {rebuildConversationSummary} from './rebuildConversationSummary.js';
import {removeMessage} from './removeMessage.js';

const idSchema = z.string().regex(/^[\w-]{1,128}$/);

export function createChatFunctions({firestore}) {
  return {
    removeMessage: createCallable({
      schema: z.object({conversationId: idSchema, messageId: idSchema}),
      handler: removeMessage,
      dependencies: {firestore},
    }),
    summarizeConversation: onDocumentCreated(
      'conversations/{conversationId}/messages/{messageId}',
      ({params: {conversationId}}) =>
        rebuildConversationSummary({firestore, conversationId}),
    ),
  };
}
