import {FieldValue} from 'firebase-admin/firestore';

import {rebuildConversationSummary} from '../../chat/rebuildConversationSummary.js';
import {processQueries} from '../../documents/processDocuments.js';
import {deleteResults, updateResults} from '../bulkWrites.js';
import {getDeletionReference} from '../deletionRecords.js';

/** Deletes both sides: nobody can open the conversation again, and its ID contains `userId`. */
export async function deleteDirectConversations({firestore, userId}) {
  const query = firestore
    .collection('conversations')
    .where('userIds', 'array-contains', userId);
  await processQueries([query], async ({id, ref}) => {
    // deleteUnusedMedia then deletes the other participant's files.
    await updateResults(
      firestore.collection('media').where('scope.id', '==', id),
      {
        status: 'removed',
        scope: {type: 'private'},
      },
    );
    await deleteResults(ref.collection('messages'));
    await ref.delete();
  });
}

export async function deleteGroupMessages({firestore, userId}) {
  const deletion = getDeletionReference(firestore, userId);
  const query = firestore
    .collectionGroup('messages')
    .where('authorId', '==', userId);
  const {docs} = await query.select().get();
  const conversationIds = new Set([
    ...((await deletion.get()).get('staleConversationIds') ?? []),
    ...docs.map(({ref}) => ref.parent.parent.id),
  ]);
  if (conversationIds.size === 0) {
    return;
  }
  // No query finds the summaries that quote a member, so their IDs must survive an interruption.
  await deletion.update({staleConversationIds: [...conversationIds]});
  await deleteResults(query);
  for (const conversationId of conversationIds) {
    await rebuildConversationSummary({firestore, conversationId});
  }
  await deletion.update({staleConversationIds: FieldValue.delete()});
}
