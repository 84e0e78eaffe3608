import {createTestGroup, writePlan} from '../../dev/seed/groups.mjs';
import {createSubscriber} from '../../dev/seed/subscriptions.mjs';
import {createFeatureCapture, createMember, goOffline, test} from '../support';
import {createCredentials, tapButton} from '../support/account';
import {
  failCallable,
  fillInquiry,
  openPlanPage,
  setStoreOutcome,
} from '../support/billing';
import {openGroupsTab} from '../support/groups';

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

const captureWhenVisible = createFeatureCapture('billing');

test('subscribing', async ({page}) => {
  const member = await createMember();
  await createTestGroup({hostId: member.uid, memberCount: 14});
  await openGroupsTab(page, member);
  await page.getByText('Tuesday Table').waitFor();
  await tapButton(page, 'Create group');
  await captureWhenVisible(page, 'See plans', 'upgrade-prompt');
  await tapButton(page, 'See plans');
  await captureWhenVisible(page, '14 of 30', 'personal');
  await tapButton(page, 'Subscribe yearly');
  await captureWhenVisible(page, 'Renews on', 'host');
});

test('purchase outcomes', async ({page}) => {
  await openPlanPage(page, await createMember());
  await tapButton(page, 'Restore purchases');
  await captureWhenVisible(page, 'No active subscription', 'restore-empty');
  await failCallable(page, 'verifyPurchase');
  for (const [outcome, text, name = outcome] of [
    ['cancelled', 'Purchase canceled'],
    ['failed', 'did not go through'],
    ['pending', 'is pending'],
    ['purchased', 'could not confirm', 'unverified'],
  ]) {
    await setStoreOutcome(page, outcome);
    await tapButton(page, 'Subscribe yearly');
    await captureWhenVisible(page, text, name);
  }
});

for (const [name, options, text] of [
  ['store-unavailable', {outcome: 'unavailable'}, 'store is not available'],
  ['web', {store: null}, 'bought on your phone'],
]) {
  test(name, async ({page}) => {
    await page.addInitScript((value) => {
      window.fakeBillingOptions = value;
    }, options);
    await openPlanPage(page, await createMember());
    await captureWhenVisible(page, text, name);
  });
}

for (const subscription of [
  {status: 'expired', expiresAt: Date.now() - WEEK_MS, willRenew: false},
  {status: 'grace-period', expiresAt: Date.now() + WEEK_MS},
  {status: 'on-hold', expiresAt: Date.now() - WEEK_MS},
]) {
  test(subscription.status, async ({page}) => {
    const member = await createSubscriber(subscription);
    await createTestGroup({hostId: member.uid, memberCount: 18});
    await createTestGroup({hostId: member.uid});
    await openPlanPage(page, member);
    await captureWhenVisible(page, '18 of', subscription.status);
  });
}

test('offline', async ({page}) => {
  await openPlanPage(page, await createMember());
  await goOffline(page);
  await captureWhenVisible(page, 'Reconnect to see prices', 'offline');
});

test('Organization', async ({page}) => {
  const member = await createMember({email: createCredentials().email});
  await openPlanPage(page, member);
  await page.getByRole('button', {name: 'Organization'}).tap();
  await captureWhenVisible(page, 'How many people', 'inquiry');
  await tapButton(page, 'Send');
  await captureWhenVisible(page, 'Choose the closest size', 'inquiry-errors');
  await fillInquiry(page);
  await tapButton(page, 'Send');
  await captureWhenVisible(page, 'We have your message', 'inquiry-sent');
  await tapButton(page, 'Done');
  await writePlan({
    userId: member.uid,
    plan: 'organization',
    limits: {groupCount: 40, memberCount: 500},
  });
  await captureWhenVisible(page, 'Need different limits', 'organization');
});
