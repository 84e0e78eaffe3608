import {createMember, expect, goOffline, signIn, test} from './support';
import {
  createCredentials,
  fillCredentials,
  giveConsent,
  refuseWrites,
  tapButton,
} from './support/account';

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
  consoleMonitor.allowMessage(/permission-denied/);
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
