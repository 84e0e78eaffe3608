import {createSubscriber} from '../../dev/seed/subscriptions.mjs';
import {
  createFeatureCapture,
  createMember,
  goOffline,
  signIn,
  test,
} from '../support';
import {createCredentials, tapButton} from '../support/account';
import {
  confirmDeletion,
  createHostedGroup,
  fillField,
  offerHosting,
  signInSuspended,
  writePhotoEntry,
} from '../support/ownData';

const captureWhenVisible = createFeatureCapture('ownData');

test('download', async ({page, consoleMonitor}) => {
  consoleMonitor.allowMessage(/internal/);
  const member = await createMember();
  await writePhotoEntry(member, 'Grace upon grace');
  await signIn(page, member);
  await page.goto('/settings/download');
  await captureWhenVisible(page, 'Your practice', 'download');
  const heldRoute = new Promise((resolve) =>
    page.route(/readFirstExportPages/, resolve, {times: 1}),
  );
  await tapButton(page, 'Prepare my download');
  await captureWhenVisible(page, 'Gathering', 'download-running');
  await (await heldRoute).abort();
  await captureWhenVisible(page, 'Nothing was changed', 'download-failed');
  await page.route(/signMediaDownload/, (route) => route.abort(), {times: 1});
  await tapButton(page, 'Try again');
  await captureWhenVisible(page, 'could not be fetched', 'download-incomplete');
  await tapButton(page, 'Try again');
  await captureWhenVisible(page, 'and 1 media file', 'download-ready');
});

test('suspension', async ({page}) => {
  const host = await createMember({profile: true});
  await createHostedGroup(host);
  await signInSuspended(page, host);
  await captureWhenVisible(page, 'Think this is a mistake?', 'suspended');
  await tapButton(page, 'Delete account');
  await captureWhenVisible(page, 'Groups you host', 'suspended-deletion');
});

test('deletion', async ({page}) => {
  const host = await createSubscriber({expiresAt: Date.now() + 1e9});
  await createHostedGroup(host);
  await page.goto('/delete-account');
  await captureWhenVisible(page, 'Sign in to erase', 'deletion-sign-in');
  await signIn(page, host);
  await page.goto('/delete-account');
  await captureWhenVisible(page, 'Choose a new Host', 'deletion-host');
  await offerHosting(page);
  await captureWhenVisible(page, 'can accept hosting', 'deletion-offered');
  await confirmDeletion(page, 'not-the-password');
  await captureWhenVisible(page, 'not your current', 'deletion-confirm');
  await fillField(page, 'Current password', host.password);
  await tapButton(page, 'Delete forever');
  await captureWhenVisible(page, 'Your account is deleted', 'deletion-done');
});

test('credentials and About', async ({page}) => {
  const member = await createMember({email: createCredentials().email});
  await signIn(page, member);
  await page.goto('/settings');
  await page.getByText('Delete account').scrollIntoViewIfNeeded();
  await captureWhenVisible(page, 'Delete account', 'settings');
  await tapButton(page, /^Email/);
  await fillField(page, 'New email', createCredentials().email);
  await fillField(page, 'Current password', member.password);
  await captureWhenVisible(page, 'Change your email', 'email');
  await tapButton(page, 'Send confirmation link');
  await captureWhenVisible(page, 'Check your email', 'email-sent');
  await page.goto('/settings/password');
  await captureWhenVisible(page, 'Change your password', 'password');
  await page.goto('/guidelines');
  await captureWhenVisible(page, 'In short', 'guidelines');
  await page.goto('/about');
  await captureWhenVisible(page, 'Contact us', 'about');
  await tapButton(page, 'Open-source licenses');
  await captureWhenVisible(page, 'Built with', 'licenses');
  await tapButton(page, /@babel\/runtime/);
  await captureWhenVisible(page, 'Permission is hereby', 'license');
  await page.goto('/delete-account');
  await page.getByText('What happens').waitFor();
  await goOffline(page);
  await captureWhenVisible(page, 'This needs a connection', 'deletion-offline');
});
