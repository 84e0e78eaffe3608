import {onDocumentCreated} from 'firebase-functions/firestore';
import {z} from 'zod';

import {createCallable} from '../callable/createCallable.js';
import {compoundIdSchema} from '../domain/ids.js';
import {rebuildConversationSummary} from './rebuildConversationSummary.js';
import {removeMessage} from './removeMessage.js';

export function createChatFunctions({firestore}) {
  return {
    removeMessage: createCallable({
      schema: z.object({
        conversationId: compoundIdSchema,
        messageId: compoundIdSchema,
      }),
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
