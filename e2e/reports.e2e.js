import {createTestPost} from '../dev/seed/feed.mjs';
import {writeMessages} from '../dev/seed/messages.mjs';
import {createTestFriendship} from '../dev/seed/profiles.mjs';
import {writeActivity, writeRequest} from '../dev/seed/sharing.mjs';
import {expect, signIn, signInAt, test} from './support';
import {tapButton} from './support/account';
import {selectMessageAction} from './support/chat';
import {createReportGroup} from './support/reports';
import {navigateInApp} from './support/routes';
import {expectPrayingIds, readFeed} from './support/sharing';

async function sendReport(page) {
  await page.getByTestId('report.reason.spam').tap();
  await tapButton(page, 'Send report');
  await expect(page.getByTestId('report.sendButton')).toBeHidden();
}

async function reportFromMenu(page, menuButton) {
  await menuButton.tap();
  await page.getByTestId('reportAction').tap();
  await sendReport(page);
}

test('a member reports from each surface of a group, and the Host removes the post', async ({
  page,
  openDevice,
}) => {
  const {groupId, host, reporter, author} = await createReportGroup();
  const authorId = author.uid;
  const post = await createTestPost({
    groupId,
    authorId,
    body: 'Buy my course',
    comments: [{authorId, body: 'Half price'}],
  });
  await writeMessages({
    conversationId: groupId,
    messages: [{authorId, text: 'Last chance'}],
  });
  const source = await writeRequest({
    ownerId: authorId,
    visibility: 'groups',
    audienceIds: [groupId],
  });
  await expectPrayingIds(source, []);
  await signIn(page, reporter);

  await navigateInApp(page, `/groups/${groupId}/posts/${post.id}`);
  await reportFromMenu(page, page.getByLabel('Post options'));
  await reportFromMenu(page, page.getByLabel('Comment options'));
  // The page load removes the snackbar, which can cover the last message.
  await page.goto(`/messages/${groupId}`);
  await selectMessageAction(page, 'Last chance', 'Report');
  await sendReport(page);
  await navigateInApp(page, `/shared-prayer/${authorId}/request1`);
  await reportFromMenu(page, page.getByTestId('sharedPrayer.menuButton'));
  await navigateInApp(page, `/groups/${groupId}/members`);
  await reportFromMenu(page, page.getByTestId(`groupMembers.row.${authorId}`));

  const hostPage = await openDevice();
  await signInAt(hostPage, host, `/groups/${groupId}/settings`);
  await hostPage.getByText('5 to review').tap();
  const postReport = hostPage
    .getByTestId('reportQueue.report')
    .filter({hasText: 'Buy my course'});
  await tapButton(postReport, 'Remove');
  await tapButton(hostPage.getByRole('dialog'), 'Remove');

  await expect(postReport).toBeHidden();
  expect((await post.get()).exists).toBe(false);
});

test('a report of a friend’s activity goes to the operator', async ({page}) => {
  const {reporter, author} = await createReportGroup();
  await createTestFriendship({userId: reporter.uid, otherId: author.uid});
  await writeActivity({ownerId: author.uid, text: 'Buy my course'});
  await expect.poll(() => readFeed(reporter)).toHaveLength(1);
  await signInAt(page, reporter, '/activity');

  await reportFromMenu(page, page.getByLabel('More actions'));

  await expect(page.getByText('went to the Streamside team')).toBeVisible();
});
