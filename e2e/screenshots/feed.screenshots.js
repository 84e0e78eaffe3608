import {createTestGroupReminder} from '../../dev/seed/feed.mjs';
import {DEFAULT_TIME_ZONE} from '../../dev/seed/members.mjs';
import {createTestBlock} from '../../dev/seed/profiles.mjs';
import {seedSampleFeed} from '../../dev/seed/sampleFeed.mjs';
import {writeRequest} from '../../dev/seed/sharing.mjs';
import {captureScreen, createFeatureCapture, goOffline, test} from '../support';
import {tapButton} from '../support/account';
import {createFeedGroup, openPathAs} from '../support/feed';
import {NOW} from '../support/habits';

const captureWhenVisible = createFeatureCapture('feed');

test('a sample feed', async ({openDevice}) => {
  const {groupId, groupPath, ana, daniel, joy, miriam} =
    await createFeedGroup();
  await seedSampleFeed({
    groupId,
    hostId: ana.uid,
    cohostId: daniel.uid,
    memberIds: [joy.uid, miriam.uid],
    now: NOW,
    timeZone: DEFAULT_TIME_ZONE,
  });
  const page = await openPathAs(await openDevice({now: NOW}), ana, groupPath);
  await page.getByTestId('attachments').locator('img').waitFor();
  await captureWhenVisible(page, 'Daniel', 'home');
  await tapButton(page, '2 comments');
  await captureWhenVisible(page, 'Miriam', 'post');
  await tapButton(page, 'Post options');
  await captureWhenVisible(page, 'Unpin', 'actions');
  await tapButton(page, 'Remove post');
  await captureWhenVisible(page, 'Remove this post?', 'removal');
  await tapButton(page, 'Cancel');
  await tapButton(page, 'See who loved this');
  await captureWhenVisible(page, 'Loved by', 'reactions');

  await page.goto(`${groupPath}/resources`);
  await captureWhenVisible(page, 'Miriam', 'resources');
  await createTestGroupReminder({
    groupId,
    title: 'Noon prayer',
    dueAt: '2027-01-05T12:00',
    repeat: 'daily',
  });
  await page.goto('/reminders');
  await captureWhenVisible(page, 'Noon prayer', 'own-reminders');
  await tapButton(page, /Noon prayer/);
  await captureWhenVisible(page, 'Group reminder', 'own-reminder');
  await tapButton(page, /Group reminder/);
  await captureWhenVisible(page, 'Shown in your time zone', 'reminders');
  await tapButton(page, /Supper/);
  await tapButton(page, 'Edit');
  await captureWhenVisible(page, 'Edit group reminder', 'reminder-editor');

  await createTestBlock({userId: ana.uid, otherId: miriam.uid});
  await page.goto(`${groupPath}/posts/reading`);
  await page.getByText('Hebrews').waitFor();
  await page.getByText('hidden from you').waitFor();
  await goOffline(page);
  await captureWhenVisible(page, 'offline', 'post-hidden-offline');
});

test('an answered prayer', async ({page}) => {
  const {groupId, groupPath, ana, joy} = await createFeedGroup();
  await createTestGroupReminder({groupId});
  await writeRequest({
    ownerId: joy.uid,
    title: 'A home near the school',
    visibility: 'groups',
    audienceIds: [groupId],
    answeredAt: Date.now(),
    answerNote:
      'We got the keys today. Thank you for praying with us since September.',
  });
  await openPathAs(page, ana, groupPath);
  await captureWhenVisible(page, 'We got the keys', 'home-answered');
});

test('a new group', async ({page}) => {
  const {groupPath, ana} = await createFeedGroup();
  await openPathAs(page, ana, groupPath);
  await captureWhenVisible(page, 'No posts yet', 'home-empty');
  await tapButton(page, /Schedule a reminder/);
  await captureWhenVisible(page, 'Nothing scheduled', 'reminders-empty');
  await tapButton(page, 'Back');
  await tapButton(page, 'Resources');
  await captureWhenVisible(page, 'No resources yet', 'resources-empty');
  await tapButton(page, 'Add resource');
  await tapButton(page, 'Share with the group');
  await captureWhenVisible(
    page,
    'Give your resource a title',
    'resource-editor',
  );

  await page.goto(`${groupPath}/write`);
  await page.getByLabel('Your post').fill('The stream on this morning’s walk.');
  const chooser = page.waitForEvent('filechooser');
  await tapButton(page, 'Photos');
  await (await chooser).setFiles('dev/seed/media/walk.jpg');
  await page.getByTestId('attachments').locator('img').waitFor();
  await captureScreen(page, 'feed/post-editor');
});
