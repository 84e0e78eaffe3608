import {navigateInApp} from './routes';

/** Signs `member` in through the interface and waits for Today. */
export async function signIn(page, member) {
  await page.goto('/sign-in');
  await page.getByLabel('Email', {exact: true}).fill(member.email);
  await page.getByLabel('Password', {exact: true}).fill(member.password);
  await page.getByRole('button', {name: 'Sign in', exact: true}).tap();
  await page.getByTestId('today.page').waitFor();
}

/** Signs `member` in, then opens `path` without a second page load. */
export async function signInAt(page, member, path) {
  await signIn(page, member);
  await navigateInApp(page, path);
}
