import {createNotification} from '../notifications/createNotification.js';

/** Notifies `recipientIds` about `group`, once per `type` and `eventId`. A tap opens the group by default. */
export function notifyMembers({group, eventId, ...options}) {
  return createNotification({
    feature: 'groups',
    sourceId: `${group.id}_${eventId}`,
    path: `groups/${group.id}`,
    values: {groupName: group.name},
    ...options,
  });
}
