/**
 * Unsent messages. Each is an entry `{conversationId, message, status}` in
 * `drafts`, so it survives a restart. `status` is `sending` or `failed`.
 */

import {splitDraft} from '../../logic/chat/draft';
import {useServices} from '../../services/ServicesContext';
import {deleteDraft} from '../drafts';
import {removeAttachmentFiles} from '../media/attachments';
import {useSession} from '../session/SessionContext';
import {listLiveRecords} from '../sync/listLiveRecords';
import {createRecordId} from '../sync/recordId';
import {useStoreMutation, useStoreQuery} from '../sync/storeHooks';

export const OUTBOX_PREFIX = 'outbox:';

/** Resolves the entries of every conversation, oldest first. */
export async function listOutboxEntries(store) {
  const records = await listLiveRecords(store, 'drafts', OUTBOX_PREFIX);
  return records.sort(
    (first, second) => first.message.createdAt - second.message.createdAt,
  );
}

export async function enqueueDraft(
  store,
  {conversationId, authorId, draft, now},
) {
  for (const [index, fields] of splitDraft(draft).entries()) {
    const message = {
      ...fields,
      id: createRecordId(),
      authorId,
      createdAt: now + index,
    };
    await store.saveRecord('drafts', OUTBOX_PREFIX + message.id, {
      conversationId,
      message,
      status: 'sending',
    });
  }
}

/** An entry that was discarded during its send stays deleted. */
export function setOutboxStatus(store, messageId, status) {
  return store.updateRecord(
    'drafts',
    OUTBOX_PREFIX + messageId,
    ({clearedAt}) => (clearedAt ? {deletedAt: clearedAt} : {status}),
  );
}

export function deleteOutboxEntry(store, messageId) {
  return deleteDraft(store, OUTBOX_PREFIX + messageId);
}

/** Queries a conversation's unsent messages, each with its `status`. */
export function useUnsentMessages(conversationId) {
  return useStoreQuery({
    collection: 'drafts',
    idPrefix: OUTBOX_PREFIX,
    key: ['unsentMessages', conversationId],
    readData: async (store) =>
      (await listOutboxEntries(store))
        .filter((entry) => entry.conversationId === conversationId)
        .map(({message, status}) => ({...message, status})),
  });
}

export function useEnqueueDraft(conversationId) {
  const {clock} = useServices();
  const {userId: authorId} = useSession();
  return useStoreMutation((store, draft) =>
    enqueueDraft(store, {conversationId, authorId, draft, now: clock.getNow()}),
  );
}

export function useRetryMessage() {
  return useStoreMutation((store, {id}) =>
    setOutboxStatus(store, id, 'sending'),
  );
}

export function useDiscardMessage() {
  const {mediaStore} = useSession();
  return useStoreMutation(async (store, {id, attachment}) => {
    await deleteOutboxEntry(store, id);
    if (attachment) {
      await removeAttachmentFiles(mediaStore, attachment);
    }
  });
}
