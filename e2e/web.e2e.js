import {createHabitRecords} from '../dev/seed/habitRecords.mjs';
import {
  adminFirestore,
  createMember,
  expect,
  goOffline,
  goOnline,
  signIn,
  test,
} from './support';
import {tapButton} from './support/account';
import {openToday, TODAY} from './support/habits';
import {navigateInApp} from './support/routes';
import {getVerse} from './support/scripture';

async function openSecondTab(page) {
  const secondTab = await page.context().newPage();
  await secondTab.goto('/');
  return secondTab;
}

test('a link opened while signed out opens after sign-in and survives a reload', async ({
  page,
}) => {
  const member = await createMember();
  await page.goto('/bible?osis=John.11.35');

  await tapButton(page, /sign in|have an account/i);
  await page.getByLabel('Email', {exact: true}).fill(member.email);
  await page.getByLabel('Password', {exact: true}).fill(member.password);
  await page.keyboard.press('Enter');

  await expect(getVerse(page, 'Jesus wept')).toBeVisible();
  await page.reload();
  await expect(getVerse(page, 'Jesus wept')).toBeVisible();
});

test("the browser's Back returns to a page that was hidden while covered", async ({
  openDevice,
}) => {
  const {page} = await openToday(openDevice);
  const moreTab = page.getByTestId('tabBar.MoreTab');
  await moreTab.press('Space');
  await page.getByRole('button', {name: 'Open settings'}).press('Enter');
  await expect(page).toHaveURL('/settings');
  await expect(moreTab).toBeHidden();

  await page.goBack();

  await expect(page).toHaveURL('/more');
  await expect(moreTab).toBeVisible();
});

test('Enter selects a verse', async ({openDevice}) => {
  const {page} = await openToday(openDevice);
  await navigateInApp(page, '/bible?osis=Ps.117');

  await getVerse(page, 'all you nations').press('Enter');

  await expect(
    page.getByRole('button', {name: 'Highlight in blue'}),
  ).toBeVisible();
});

test('a sheet contains the focus until Escape returns it to the opener', async ({
  openDevice,
}) => {
  const {page} = await openToday(openDevice);
  await navigateInApp(page, '/bible');
  const opener = page.getByTestId('reader.translationButton');
  const sheet = page.getByRole('dialog');
  await opener.press('Enter');
  await expect(sheet).toBeFocused();

  await page.keyboard.press('Shift+Tab');
  await page.keyboard.press('Tab');
  await expect(sheet.getByRole('button', {name: 'Close'})).toBeFocused();
  await page.keyboard.press('Escape');

  await expect(sheet).toBeHidden();
  await expect(opener).toBeFocused();
});

test("two tabs show and push each other's offline changes", async ({
  openDevice,
}) => {
  const {member, page} = await openToday(openDevice, {
    records: createHabitRecords(TODAY, [{name: 'Psalms'}, {name: 'Silence'}]),
  });
  const secondTab = await openSecondTab(page);
  await secondTab.getByRole('checkbox', {name: 'Silence'}).waitFor();
  await goOffline(page);

  await page.getByRole('checkbox', {name: 'Psalms'}).press('Space');
  await secondTab.getByRole('checkbox', {name: 'Silence'}).press('Enter');

  await expect(page.getByRole('checkbox', {name: 'Silence'})).toBeChecked();
  await expect(secondTab.getByRole('checkbox', {name: 'Psalms'})).toBeChecked();
  await secondTab.close();
  await goOnline(page);
  const logs = adminFirestore.collection(`users/${member.uid}/habitLogs`);
  await expect.poll(async () => (await logs.get()).size).toBe(2);
});

test('two tabs sign in and out together', async ({page}) => {
  const secondTab = await openSecondTab(page);
  const signUpButton = secondTab.getByRole('button', {
    name: 'Create an account',
  });
  await signUpButton.waitFor();

  await signIn(page, await createMember());
  await expect(secondTab.getByTestId('today.page')).toBeVisible();
  await navigateInApp(page, '/settings');
  await tapButton(page, 'Sign out');
  await tapButton(page.getByRole('dialog'), /sign out/i);

  await expect(signUpButton).toBeVisible();
});
