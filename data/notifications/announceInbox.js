import {Mutex} from 'async-mutex';

import {listMessageItems} from '../../logic/chat/inboxItems';
import {describeInboxItem, listInboxItems} from '../../logic/inbox/inboxItems';
import {translate} from '../../logic/localization/translate';
import {readConversationSummaries} from '../chat/conversationSummaries';
import {fetchProfile} from '../profiles';
import {listLiveRecords} from '../sync/listLiveRecords';
import {applyUserDefaults} from '../users';

/** The synced collections that the inbox is computed from. */
export const INBOX_COLLECTIONS = [
  'users',
  'notifications',
  'groupMemberships',
  'readMarkers',
];

/** More new items than this are announced by one summary. */
const MAX_SEPARATE_ITEM_COUNT = 3;

// The open app and a background fetch must not both announce an item.
const announcementMutex = new Mutex();

function getItemKey({id, createdAt}) {
  return `${id}_${createdAt}`;
}

async function readActorName({backend, store, actorId}) {
  if (!actorId) {
    return '';
  }
  const cachedProfile = await store.getRecord('cachedProfiles', actorId);
  // A failed read must not withhold the notification.
  const profile =
    cachedProfile ??
    (await fetchProfile({backend, store, userId: actorId}).catch(() => null));
  return profile?.displayName ?? translate('profiles.unknownName');
}

/** The lock screen shows an item's sentence, and never its `preview`. */
async function createContents({backend, store, items}) {
  if (items.length > MAX_SEPARATE_ITEM_COUNT) {
    return [
      {
        id: 'inbox',
        body: translate('inbox.summary', {count: items.length}),
        path: 'inbox',
      },
    ];
  }
  return Promise.all(
    items.map(async (item) => ({
      id: item.id,
      body: describeInboxItem(
        item,
        await readActorName({backend, store, actorId: item.actorId}),
      ),
      path: item.path,
    })),
  );
}

async function readUnreadItems(store, user) {
  const hiddenUserIds = new Set(user.hiddenUserIds);
  const notifications = await listLiveRecords(store, 'notifications');
  const summaries = await readConversationSummaries({
    store,
    userId: user.id,
    hiddenUserIds,
  });
  return listInboxItems({
    notifications: [...notifications, ...listMessageItems(summaries)],
    hiddenUserIds,
    readAt: user.inboxReadAt,
  }).filter(({isUnread}) => isUnread);
}

/** Displays a notification for each unread inbox item that this device has not announced. */
export function announceInbox({services: {backend, push}, store, userId}) {
  return announcementMutex.runExclusive(async () => {
    const userRecord = await store.getRecord('users', userId);
    // Until the record is pulled, read items would count as unread.
    if (!userRecord?.onboardedAt) {
      return;
    }
    const user = applyUserDefaults(userRecord);
    const unreadItems = await readUnreadItems(store, user);
    const announcedKeys = new Set(
      (await store.getRecord('announcements', 'inbox'))?.keys,
    );
    const items = unreadItems.filter(
      (item) => !announcedKeys.has(getItemKey(item)),
    );
    if (items.length === 0) {
      return;
    }
    if (user.notifiesInbox && (await push.getPermission()) === 'granted') {
      for (const content of await createContents({backend, store, items})) {
        await push.displayNotification({
          ...content,
          kind: 'inbox',
          title: translate('notifications.inbox.title'),
        });
      }
    }
    await store.saveRecord('announcements', 'inbox', {
      keys: unreadItems.map(getItemKey),
    });
  });
}
