import {useEffect} from 'react';

import {listMessageItems} from '../logic/chat/inboxItems';
import {listInboxItems} from '../logic/inbox/inboxItems';
import {useHiddenUserIds} from './blocks';
import {useConversationSummaries} from './chat/conversationSummaries';
import {useRecords} from './sync/storeHooks';
import {useUpdateUser, useUserField} from './users';

/** Returns the result of `listInboxItems`, or undefined while it loads. */
export function useInboxItems(readAt) {
  const {data: notifications} = useRecords('notifications');
  const hiddenUserIds = useHiddenUserIds();
  const messageItems = listMessageItems(useConversationSummaries() ?? []);
  return (
    notifications &&
    listInboxItems({
      notifications: [...notifications, ...messageItems],
      hiddenUserIds,
      readAt,
    })
  );
}

export function useUnreadInboxCount() {
  const items = useInboxItems(useUserField('inboxReadAt')) ?? [];
  return items.filter(({isUnread}) => isUnread).length;
}

function getLatestTime(notifications) {
  return Math.max(0, ...notifications.map(({createdAt}) => createdAt));
}

/** Marks every notification as read while `isEnabled`. It stores a server time, since the device's clock may be wrong. */
export function useMarkInboxRead(isEnabled) {
  const {data: latestTime} = useRecords('notifications', {
    select: getLatestTime,
  });
  const readAt = useUserField('inboxReadAt');
  const {mutate: updateUser} = useUpdateUser();
  useEffect(() => {
    if (isEnabled && latestTime > readAt) {
      updateUser({inboxReadAt: latestTime});
    }
  }, [isEnabled, latestTime, readAt, updateUser]);
}
