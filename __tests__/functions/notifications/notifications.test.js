import {
  clearExpiredNotifications,
  clearNotificationsOfSource,
  NOTIFICATION_RETENTION_MS,
} from '../../../functions/notifications/clearNotifications';
import {createNotification} from '../../../functions/notifications/createNotification';
import {firestore, listNotifications, NOW} from '../../support/handlers';
import {createPerson} from '../../support/people';

let actorId;
let recipientId;

function notifyRecipient(overrides) {
  return createNotification({
    firestore,
    recipientIds: [recipientId],
    actorId,
    feature: 'feed',
    type: 'comment',
    sourceId: 'post1',
    path: 'posts/post1',
    now: NOW,
    ...overrides,
  });
}

beforeEach(async () => {
  [actorId, recipientId] = await Promise.all([createPerson(), createPerson()]);
});

test('a repeated notification leaves the first unchanged', async () => {
  await notifyRecipient();
  await notifyRecipient({now: NOW + 1});

  expect(await listNotifications(recipientId)).toMatchObject([
    {actorId, createdAt: NOW},
  ]);
});

test('the actor is not notified', async () => {
  await notifyRecipient({recipientIds: [actorId]});

  expect(await listNotifications(actorId)).toEqual([]);
});

test('withdrawing one source keeps the others', async () => {
  await notifyRecipient();
  await notifyRecipient({sourceId: 'post2'});

  await clearNotificationsOfSource({firestore, sourceId: 'post1', now: NOW});

  expect(await listNotifications(recipientId)).toMatchObject([
    {sourceId: 'post2'},
  ]);
});

test('only notifications past the retention period expire', async () => {
  await notifyRecipient();
  await notifyRecipient({sourceId: 'post2', now: NOW + 1});

  await clearExpiredNotifications({
    firestore,
    now: NOW + NOTIFICATION_RETENTION_MS,
  });

  expect(await listNotifications(recipientId)).toMatchObject([
    {sourceId: 'post2'},
  ]);
});

test('an expired notification is not created again', async () => {
  await notifyRecipient();
  await clearExpiredNotifications({
    firestore,
    now: NOW + NOTIFICATION_RETENTION_MS,
  });

  await notifyRecipient();

  expect(await listNotifications(recipientId)).toEqual([]);
});
