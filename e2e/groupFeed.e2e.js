import {createTestPost} from '../dev/seed/feed.mjs';
import {
  adminFirestore,
  expect,
  goOffline,
  goOnline,
  signIn,
  test,
} from './support';
import {tapButton} from './support/account';
import {
  chooseAction,
  confirmRemoval,
  createFeedGroup,
  openPathAs,
} from './support/feed';
import {NOW} from './support/habits';
import {pickFixtures, readStoredFile} from './support/media';
import {getNextNotification} from './support/reminders';

test('a post with a photo, its reaction and its comment arrive live', async ({
  page,
  openDevice,
}) => {
  const {groupPath, joy, miriam} = await createFeedGroup();
  await openPathAs(page, joy, groupPath);
  const miriamPage = await openPathAs(await openDevice(), miriam, groupPath);

  await tapButton(page, 'Post');
  await page.getByLabel('Your post').fill('We got the keys');
  await pickFixtures(page, ['located.jpg']);
  await readStoredFile(joy, 'image');
  await tapButton(page, 'Share with the group');
  await expect(miriamPage.getByText('We got the keys')).toBeVisible();
  await expect(
    miriamPage.getByTestId('attachments').locator('img'),
  ).toBeVisible();

  await miriamPage.getByRole('checkbox', {name: 'Love'}).tap();
  await expect(
    page.getByRole('checkbox', {name: 'Love, 1 person'}),
  ).not.toBeChecked();

  await tapButton(miriamPage, 'Comment');
  await miriamPage.getByLabel('Add a comment').fill('Wonderfull');
  await tapButton(miriamPage, 'Send comment');
  await tapButton(page, '1 comment');
  await chooseAction(miriamPage, 'Comment options', 'Edit');
  await miriamPage.getByLabel('Your comment').fill('Wonderful news');
  await tapButton(miriamPage, 'Save');
  await expect(page.getByText('Wonderful news')).toBeVisible();

  await chooseAction(miriamPage, 'Comment options', 'Delete comment');
  await confirmRemoval(miriamPage);
  await expect(page.getByText('No comments yet')).toBeVisible();
});

test('a member adds, edits and deletes a resource', async ({page}) => {
  const {groupPath, joy} = await createFeedGroup();
  await openPathAs(page, joy, groupPath);
  await tapButton(page, 'Resources');

  await tapButton(page, 'Add resource');
  await page.getByLabel('Title', {exact: true}).fill('Study guide');
  await page.getByLabel('Link', {exact: true}).fill(' www.example.com/guide ');
  await page.getByLabel('Passage', {exact: true}).fill('jn 15:5');
  await pickFixtures(page, ['located.jpg']);
  const {storagePath} = await readStoredFile(joy, 'image');
  await tapButton(page, 'Share with the group');
  await expect(page.getByRole('link', {name: 'example.com'})).toBeVisible();
  await expect(page.getByRole('link', {name: 'John 15:5'})).toBeVisible();

  await chooseAction(page, 'Resource options', 'Edit');
  await tapButton(page, 'Remove photo');
  await tapButton(page, 'Save');
  await expect(page.getByText('Edited')).toBeVisible();
  const file = adminFirestore.doc(`media/${storagePath.replace('/', ':')}`);
  await expect
    .poll(async () => (await file.get()).get('status'))
    .toBe('removed');

  await chooseAction(page, 'Resource options', 'Delete resource');
  await confirmRemoval(page);
  await expect(page.getByText('No resources yet')).toBeVisible();
});

test('a Co-host pins a post, blocks its author and can still remove it', async ({
  page,
}) => {
  const {groupId, groupPath, daniel, joy} = await createFeedGroup();
  await createTestPost({groupId, authorId: joy.uid, body: 'Selling my car'});
  await openPathAs(page, daniel, groupPath);

  await chooseAction(page, 'Post options', 'Pin to top');
  await expect(page.getByText('Pinned', {exact: true})).toBeVisible();

  await chooseAction(page, 'Post options', 'Block this person');
  await page.getByTestId(/confirmButton/).tap();
  await expect(page.getByText('Selling my car')).toBeHidden();

  await tapButton(page, 'Review');
  await chooseAction(page, 'Post options', 'Remove post');
  await confirmRemoval(page);
  await expect(page.getByRole('heading', {name: 'No posts yet'})).toBeVisible();
});

test('a reminder scheduled in Chicago reaches a member in Paris, and works offline', async ({
  openDevice,
}) => {
  const {groupPath, daniel, joy} = await createFeedGroup();
  const page = await openPathAs(
    await openDevice({now: NOW}),
    daniel,
    `${groupPath}/reminders`,
  );
  const parisPage = await openDevice({now: NOW, timeZone: 'Europe/Paris'});
  await signIn(parisPage, joy);
  const getFireTime = async () =>
    (await getNextNotification(parisPage, 'reminder'))?.fireAt;

  await tapButton(page, 'New reminder');
  await page.getByLabel('Title', {exact: true}).fill('Noon prayer');
  await page.getByTestId('reminderEditor.time').fill('12:00');
  await page.getByRole('radio', {name: 'Daily'}).tap();
  await tapButton(page, 'Schedule for everyone');
  await expect(parisPage.getByTestId('today.reminders')).toContainText(
    '7:00 PM',
  );

  await goOffline(parisPage);
  await parisPage.reload();
  await expect.poll(getFireTime).toBe(Date.parse('2027-01-22T19:00+01:00'));
  await parisPage.getByRole('checkbox', {name: 'Noon prayer'}).tap();
  await expect.poll(getFireTime).toBe(Date.parse('2027-01-23T19:00+01:00'));
  await goOnline(parisPage);
  const states = adminFirestore.collection(`users/${joy.uid}/reminders`);
  await expect.poll(async () => (await states.get()).size).toBe(1);

  await chooseAction(page, /Noon prayer/, 'Delete reminder');
  await confirmRemoval(page);
  await expect.poll(getFireTime).toBeUndefined();
});
