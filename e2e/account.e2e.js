import {readFile} from 'node:fs/promises';

import {strFromU8, unzipSync} from 'fflate';

import {mediaBucket} from '../dev/seed/media.mjs';
import {
  continueDeletion,
  MIN_DELETION_DURATION_MS,
} from '../functions/accountDeletion/continueDeletion';
import {
  adminAuth,
  adminFirestore,
  createMember,
  expect,
  goOffline,
  signIn,
  signInAt,
  test,
} from './support';
import {
  createCredentials,
  fillCredentials,
  giveConsent,
  REFUSED_COMMIT_PATTERN,
  refuseWrites,
  tapButton,
} from './support/account';
import {readServerEntries} from './support/journal';
import {delayListeners} from './support/network';
import {
  confirmDeletion,
  createHostedGroup,
  fillField,
  offerHosting,
  signInSuspended,
  writePhotoEntry,
} from './support/ownData';

async function signUpToSnapshotOffer(page) {
  await page.goto('/');
  await tapButton(page, 'Create an account');
  await fillCredentials(page, createCredentials());
  await giveConsent(page);
  await tapButton(page, 'Create account');
  await page.getByLabel('Name', {exact: true}).fill('Ana');
  await tapButton(page, 'Continue');
  await page.getByText('Chicago · Central Time (automatic)').waitFor();
  await tapButton(page, 'Continue');
}

async function openSettings(page) {
  await page.getByRole('tab', {name: 'More'}).tap();
  await tapButton(page, 'Open settings');
}

test('acceptance 1: a new account shows "Add your first habit" and no demo data', async ({
  page,
}) => {
  await signUpToSnapshotOffer(page);

  await tapButton(page, 'Skip for now');

  await expect(
    page.getByRole('button', {name: 'Add your first habit'}),
  ).toBeVisible();
  await expect(page.getByRole('checkbox')).toHaveCount(0);
});

test('onboarding opens the Snapshot when the member accepts it', async ({
  page,
}) => {
  await signUpToSnapshotOffer(page);

  await tapButton(page, 'Take the Snapshot');

  await expect(page.getByTestId('snapshot.page')).toBeVisible();
});

test('a time zone found by search reaches a second device', async ({
  page,
  openDevice,
}) => {
  const member = await createMember();
  await signIn(page, member);
  await openSettings(page);

  await tapButton(page, /Time zone/);
  await page.getByRole('searchbox').pressSequentially('sao paulo');
  await page.getByRole('radio', {name: /São Paulo/}).tap();

  const secondPage = await openDevice();
  await signIn(secondPage, member);
  await openSettings(secondPage);
  await expect(
    secondPage.getByText('São Paulo · Brasilia Time', {exact: true}),
  ).toBeVisible();
});

test('a refused change is listed until the server accepts it', async ({
  page,
  consoleMonitor,
}) => {
  consoleMonitor.allowMessage(REFUSED_COMMIT_PATTERN);
  await signIn(page, await createMember());
  await openSettings(page);
  const acceptWrites = await refuseWrites(page);
  await page.getByRole('switch', {name: 'Hide completed'}).tap();
  await tapButton(page, /1 change could not sync/);
  await expect(page.getByText('Your name and settings')).toBeVisible();

  await acceptWrites();

  await expect(
    page.getByRole('heading', {name: 'Everything is synced'}),
  ).toBeVisible();
});

test('sign-out warns of an offline change, then returns to Welcome', async ({
  page,
}) => {
  await signIn(page, await createMember());
  await openSettings(page);
  await goOffline(page);
  await page.getByRole('radio', {name: 'Dark'}).tap();

  await tapButton(page, 'Sign out');
  await expect(page.getByText('1 change has not synced yet')).toBeVisible();
  await tapButton(page, 'Discard and sign out');

  await expect(page.getByTestId('welcome.page')).toBeVisible();
});

test('the download holds the journal as JSON, with its photo', async ({
  page,
}) => {
  const member = await createMember();
  const photo = await writePhotoEntry(member, 'Grace upon grace');
  await signIn(page, member);
  await openSettings(page);
  await tapButton(page, 'Download my data');
  await tapButton(page, 'Prepare my download');

  const download = page.waitForEvent('download');
  await tapButton(page, 'Share or save');

  const entries = unzipSync(await readFile(await (await download).path()));
  const readJson = (name) => JSON.parse(strFromU8(entries[name]));
  expect(readJson('account.json')).toMatchObject([{email: member.email}]);
  expect(readJson('journalEntries.json')).toMatchObject([
    {bodyHtml: '<p>Grace upon grace</p>'},
  ]);
  expect(photo.content.equals(entries[`media/${photo.storagePath}`])).toBe(
    true,
  );
});

test('a suspended member downloads their data and deletes the account', async ({
  page,
}) => {
  const member = await createMember();
  await writePhotoEntry(member, 'Grace upon grace');
  await signInSuspended(page, member);

  await tapButton(page, 'Download my data');
  await tapButton(page, 'Prepare my download');
  await expect(page.getByText('your records and 1 media file')).toBeVisible();

  await page.goto('/');
  await tapButton(page, 'Delete account');
  await confirmDeletion(page, member.password);
  await expect(page.getByTestId('accountDeleted.page')).toBeVisible();
});

test('deletion from the public address signs out every device, then erases records, media and the Auth user', async ({
  page,
  openDevice,
}) => {
  const member = await createMember({profile: true});
  const photo = await writePhotoEntry(member, 'Grace upon grace');
  const [openPage, closedPage] = [await openDevice(), await openDevice()];
  await signIn(openPage, member);
  await signIn(closedPage, member);
  await closedPage.goto('about:blank');
  await page.goto('/delete-account');
  await fillCredentials(page, member);
  await tapButton(page, 'Sign in');

  const response = page.waitForResponse(/deleteAccount/);
  await confirmDeletion(page, member.password);
  await response;
  await closedPage.goto('/');

  for (const device of [page, openPage, closedPage]) {
    await expect(device.getByText('Your account is deleted')).toBeVisible();
  }
  await continueDeletion({
    firestore: adminFirestore,
    auth: adminAuth,
    mediaBucket,
    userId: member.uid,
    requestedAt: Date.now(),
    now: Date.now() + MIN_DELETION_DURATION_MS,
  });
  expect(await readServerEntries(member)).toEqual([]);
  expect(await mediaBucket.getObjectSize(photo.storagePath)).toBeNull();
  await expect(adminAuth.getUser(member.uid)).rejects.toMatchObject({
    code: 'auth/user-not-found',
  });
  await tapButton(page, 'Done');
  await expect(page.getByTestId('welcome.signUpButton')).toBeVisible();
});

test('the public deletion address still opens after a slow first pull', async ({
  page,
}) => {
  const resumeListeners = await delayListeners(page);
  await page.goto('/delete-account');
  await fillCredentials(page, await createMember());
  await tapButton(page, 'Sign in');
  await page.waitForURL('/');

  resumeListeners();

  await expect(page.getByTestId('deleteAccount.page')).toBeVisible();
});

test('a sign-in after leaving the public deletion address opens Today', async ({
  page,
}) => {
  await page.goto('/delete-account');
  await tapButton(page, 'Back');
  await page.getByTestId('welcome.signInButton').tap();

  await fillCredentials(page, await createMember());
  await page.getByTestId('signIn.submitButton').tap();

  await expect(page.getByRole('tab', {name: 'Today'})).toBeVisible();
  await expect(page).toHaveURL('/');
});

test('a wrong password deletes nothing', async ({page}) => {
  const member = await createMember();
  await signIn(page, member);
  await openSettings(page);
  await tapButton(page, 'Delete account');

  await confirmDeletion(page, 'not-the-password');

  await expect(page.getByText(/not your current password/)).toBeVisible();
  expect((await adminAuth.getUser(member.uid)).disabled).toBe(false);
});

test('a group passes to the member whom its Host chose before deleting the account', async ({
  page,
  openDevice,
}) => {
  const host = await createMember({profile: true});
  const {group, successor} = await createHostedGroup(host);
  await signInAt(page, host, '/delete-account');
  await offerHosting(page);
  await confirmDeletion(page, host.password);
  await page.getByText('Your account is deleted').waitFor();

  const successorPage = await openDevice();
  await signInAt(successorPage, successor, `/groups/${group.id}`);
  await tapButton(successorPage.getByTestId('receivedOffer'), /Accept/);

  await expect
    .poll(async () =>
      (await adminFirestore.doc(`groups/${group.id}`).get()).get('hostId'),
    )
    .toBe(successor.uid);
});

test('a changed password signs in', async ({page, openDevice}) => {
  const member = await createMember();
  const newPassword = member.password.toUpperCase();
  await signInAt(page, member, '/settings/password');

  await fillField(page, 'Current password', member.password);
  await fillField(page, 'New password', newPassword);
  await tapButton(page, 'Change password');

  await expect(page.getByText('Password changed')).toBeVisible();
  await signIn(await openDevice(), {...member, password: newPassword});
});
