import {getReplyReference} from '../../assistant/messages.js';
import {generatedIdSchema} from '../../domain/ids.js';

/** The report copies the reply alone; the member's question stays private. */
export const assistantReplyKind = {
  targetFields: {requestId: generatedIdSchema},

  async readTarget({firestore, userId, target: {requestId}}) {
    const reply = await getReplyReference({firestore, userId, requestId}).get();
    return reply.exists ? {content: {text: reply.get('text')}} : null;
  },
};
