import {
  collection,
  limit,
  onSnapshot,
  orderBy,
  query,
  startAfter,
  Timestamp,
  where,
} from 'firebase/firestore';

const PAGE_SIZE = 19;

export function getMessageCollection(firestore, conversationId) {
  return collection(firestore, 'conversations', conversationId, 'messages');
}

function convertMessage(snapshot) {
  return {
    ...snapshot.data(),
    id: snapshot.id,
    createdAt: Math.floor(snapshot.get('createdAt').toMillis()),
  };
}

/**
 * Listens to every message after `lastMessageAt`, and to pages of those up to
 * it. The ranges are fixed, so each message is read once and its removal arrives
 * live. `onMessages` receives new and changed messages. `onPage` receives
 * `{messages, isFirst, hasOlder}` once per page.
 */
export function startMessageListener({
  firestore,
  conversationId,
  lastMessageAt,
  onMessages,
  onPage,
  onError,
}) {
  const newestFirst = query(
    getMessageCollection(firestore, conversationId),
    orderBy('createdAt', 'desc'),
  );
  const boundary = Timestamp.fromMillis(lastMessageAt + 1);
  const unsubscribers = [];
  let nextCursor = null;

  function addListener(constraints, onDocuments) {
    const unsubscribe = onSnapshot(
      query(newestFirst, ...constraints),
      {includeMetadataChanges: true},
      // A cached snapshot can be empty or partial.
      ({docs, metadata}) => metadata.fromCache || onDocuments(docs),
      onError,
    );
    unsubscribers.push(unsubscribe);
  }

  function addPage(start, {isFirst}) {
    let isLoaded = false;
    addListener([start, limit(PAGE_SIZE)], (documents) => {
      const messages = documents.map(convertMessage).reverse();
      if (isLoaded) {
        onMessages(messages);
        return;
      }
      isLoaded = true;
      nextCursor = documents[PAGE_SIZE - 1];
      onPage({messages, isFirst, hasOlder: Boolean(nextCursor)});
    });
  }

  addListener([where('createdAt', '>=', boundary)], (documents) => {
    if (documents.length > 0) {
      onMessages(documents.map(convertMessage).reverse());
    }
  });
  addPage(where('createdAt', '<', boundary), {isFirst: true});

  return {
    /** Does nothing while a page is loading, or after the oldest page. */
    loadOlder() {
      if (nextCursor) {
        addPage(startAfter(nextCursor), {isFirst: false});
        nextCursor = null;
      }
    },
    stop: () => unsubscribers.forEach((unsubscribe) => unsubscribe()),
  };
}
