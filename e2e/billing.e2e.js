import {EMULATOR_PORTS, PROJECT_ID} from '../dev/emulatorSettings.mjs';
import {createTestGroup} from '../dev/seed/groups.mjs';
import {adminFirestore, createMember, expect, test} from './support';
import {tapButton} from './support/account';
import {
  failCallable,
  fillInquiry,
  openPlanPage,
  setStoreOutcome,
} from './support/billing';
import {openGroupsTab} from './support/groups';

const NOTIFICATION_URL = `http://127.0.0.1:${EMULATOR_PORTS['the Functions emulator']}/${PROJECT_ID}/us-central1/receiveAppStoreNotification`;

function expectPlan(page, expectedName) {
  return expect(page.getByTestId('plan.current.name')).toHaveText(expectedName);
}

async function listDocuments(collection, member) {
  const {docs} = await adminFirestore
    .collection(collection)
    .where('userId', '==', member.uid)
    .get();
  return docs.map((snapshot) => snapshot.data());
}

test('a member subscribes from the upgrade prompt and creates a second group', async ({
  page,
}) => {
  const member = await createMember({profile: true});
  await createTestGroup({hostId: member.uid});
  await openGroupsTab(page, member);
  await page.getByText('Tuesday Table').waitFor();
  await tapButton(page, 'Create group');
  await tapButton(page, 'See plans');

  await page.getByRole('radio', {name: '$4.99 a month'}).tap();
  await tapButton(page, 'Subscribe monthly');
  await expect(page.getByText('Your plan · Monthly')).toBeVisible();
  await page.getByTestId('plan.page.backButton').tap();
  await tapButton(page, 'Create group');
  await page.getByLabel('Group name').fill('Dawn Prayer');
  await page.getByTestId('groupEditor.saveButton').tap();

  await expect(page.getByTestId('groupHome.page')).toContainText('Dawn Prayer');
});

test('an expiry notification returns the member to Personal with their groups', async ({
  page,
  request,
}) => {
  const member = await createMember();
  await createTestGroup({hostId: member.uid, memberCount: 3});
  await createTestGroup({hostId: member.uid});
  await openPlanPage(page, member);
  await tapButton(page, 'Subscribe yearly');
  await page.getByText('Welcome to Host').waitFor();
  const [purchase] = await listDocuments('purchases', member);

  await request.post(NOTIFICATION_URL, {
    data: {...purchase, status: 'expired'},
  });

  await expectPlan(page, 'Personal');
  await expect(page.getByText('Your Host plan ended')).toBeVisible();
  await expect(
    page.getByLabel('Groups hosted, 2 of 1', {exact: true}),
  ).toBeVisible();
  await expect(page.getByLabel('Largest group, 3 of 30')).toBeVisible();
});

test.describe('a purchase interrupted before verification', () => {
  test.beforeEach(async ({page}) => {
    await openPlanPage(page, await createMember());
    const restoreCallable = await failCallable(page, 'verifyPurchase');
    await tapButton(page, 'Subscribe yearly');
    await page.getByText('no need to pay again').waitFor();
    await restoreCallable();
  });

  test('completes at the next launch', async ({page}) => {
    await page.reload();

    await expectPlan(page, 'Host');
  });

  test('completes with Restore purchases', async ({page}) => {
    await tapButton(page, 'Restore purchases');

    await expectPlan(page, 'Host');
  });
});

test('a pending purchase grants Host when it is approved', async ({page}) => {
  await openPlanPage(page, await createMember());
  await setStoreOutcome(page, 'pending');
  await tapButton(page, 'Subscribe yearly');
  const notice = page.getByText('Your purchase is pending');
  await notice.waitFor();

  await page.evaluate(() => window.fakeBilling.approvePendingPurchase());

  await expectPlan(page, 'Host');
  await expect(notice).toBeHidden();
});

for (const [outcome, expectedText] of [
  ['cancelled', 'You were not charged'],
  ['failed', 'The purchase did not go through'],
]) {
  test(`a ${outcome} purchase leaves the plan unchanged`, async ({page}) => {
    await openPlanPage(page, await createMember());
    await setStoreOutcome(page, outcome);

    await tapButton(page, 'Subscribe yearly');

    await expect(page.getByText(expectedText)).toBeVisible();
    await expectPlan(page, 'Personal');
  });
}

test('the Organization form is stored after a failed attempt', async ({
  page,
}) => {
  const member = await createMember();
  await openPlanPage(page, member);
  await page.getByRole('button', {name: 'Organization'}).tap();
  await fillInquiry(page);
  const restoreCallable = await failCallable(page, 'submitOrganizationInquiry');
  await tapButton(page, 'Send');
  await page.getByText('That did not go through').waitFor();
  await restoreCallable();

  await tapButton(page, 'Send');

  await expect(page.getByText(`will reply to ${member.email}`)).toBeVisible();
  expect(await listDocuments('organizationInquiries', member)).toMatchObject([
    {organizationName: 'Grace Chapel', size: 'upTo500', contactName: 'Ana'},
  ]);
});
