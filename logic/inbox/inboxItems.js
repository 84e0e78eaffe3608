import {translate} from '../localization/translate';

/**
 * Returns the inbox, newest first, without the items of hidden members. An item
 * is `{id, feature, type, actorId, values, preview, path, createdAt, isUnread}`.
 */
export function listInboxItems({notifications, hiddenUserIds, readAt}) {
  return notifications
    .filter(({actorId}) => !hiddenUserIds.has(actorId))
    .map((notification) => ({
      isUnread: notification.createdAt > readAt,
      ...notification,
    }))
    .sort((first, second) => second.createdAt - first.createdAt);
}

/** Returns the sentence of an item. A type from a newer server gets a general one. */
export function describeInboxItem({feature, type, values}, actorName) {
  return translate(`${feature}.inbox.${type}`, {
    name: actorName,
    ...values,
    defaults: [{scope: 'inbox.unknownItem'}],
  });
}
