import {act, screen, userEvent, waitFor} from '@testing-library/react-native';

import {runBackgroundFetch} from '../../data/notifications/runBackgroundFetch';
import {adminFirestore} from '../../dev/seed/admin.mjs';
import {writeRecords} from '../../dev/seed/documents.mjs';
import {createTestId} from '../../dev/seed/groups.mjs';
import {createMember} from '../../dev/seed/members.mjs';
import {createTestProfile} from '../../dev/seed/profiles.mjs';
import {createReminders} from '../../dev/seed/reminderRecords.mjs';
import {createNotification} from '../../functions/notifications/createNotification';
import {expectServerUser} from '../support/accountActions';
import {renderApp} from '../support/renderApp';

const ACTOR_ID = createTestId();
const CREATED_AT = Date.parse('2027-01-22T13:00:00Z');
const SENTENCE = 'José accepted your request';

function notifyMember({uid}, sourceId = 'source') {
  return createNotification({
    firestore: adminFirestore,
    recipientIds: [uid],
    actorId: ACTOR_ID,
    feature: 'friends',
    type: 'accepted',
    sourceId,
    path: `profiles/${ACTOR_ID}`,
    preview: 'Private words',
    now: CREATED_AT,
  });
}

async function launchApp(user) {
  const member = await createMember({user});
  const services = await renderApp({member, path: 'more'});
  const onMessage = jest.fn();
  services.push.onMessage(onMessage);
  await screen.findByTestId('more.page');
  return {member, services, onMessage};
}

function closeApp() {
  return act(async () => screen.unmount());
}

beforeAll(() => createTestProfile({userId: ACTOR_ID, displayName: 'José'}));

test('a new item reaches onMessage in the foreground, without its preview', async () => {
  const {member, onMessage} = await launchApp();

  await act(() => notifyMember(member));

  await waitFor(() =>
    expect(onMessage).toHaveBeenCalledWith({
      id: expect.any(String),
      kind: 'inbox',
      title: 'Friends and groups',
      body: SENTENCE,
      path: `profiles/${ACTOR_ID}`,
    }),
  );
});

test('opening the inbox marks its items as read on the server', async () => {
  const {member, services} = await launchApp();
  await act(() => notifyMember(member));

  await userEvent.press(await screen.findByText('1 new'));

  await screen.findByText(SENTENCE);
  await expectServerUser(services, {inboxReadAt: CREATED_AT});
});

test('background fetches announce an item once after the app closed', async () => {
  const {member, services, onMessage} = await launchApp();
  await closeApp();
  await notifyMember(member);

  await runBackgroundFetch(services);
  await runBackgroundFetch(services);

  expect(onMessage.mock.calls).toMatchObject([[{body: SENTENCE}]]);
});

test('four new items are announced by one summary', async () => {
  const {member, services, onMessage} = await launchApp();
  await closeApp();
  await Promise.all(
    ['a', 'b', 'c', 'd'].map((sourceId) => notifyMember(member, sourceId)),
  );

  await runBackgroundFetch(services);

  expect(onMessage.mock.calls).toMatchObject([[{path: 'inbox'}]]);
});

test('nothing is announced while the setting is off', async () => {
  const {member, services, onMessage} = await launchApp({notifiesInbox: false});
  await closeApp();
  await notifyMember(member);

  await runBackgroundFetch(services);

  expect(onMessage).not.toHaveBeenCalled();
});

test('a background fetch schedules a reminder from another device', async () => {
  const {member, services} = await launchApp();
  await closeApp();
  await writeRecords(member.uid, {
    reminders: createReminders([
      {title: 'Call Ruth', dueAt: '2027-01-23T09:00'},
    ]),
  });

  await runBackgroundFetch(services);

  expect(await services.push.listPending()).toContainEqual(
    expect.objectContaining({title: 'Call Ruth'}),
  );
});
