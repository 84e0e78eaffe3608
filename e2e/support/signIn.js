/** Signs `member` in through the interface and waits for Today. */
export async function signIn(page, member) {
  await page.goto('/sign-in');
  await page.getByLabel('Email', {exact: true}).fill(member.email);
  await page.getByLabel('Password', {exact: true}).fill(member.password);
  await page.getByRole('button', {name: 'Sign in', exact: true}).tap();
  await page.getByTestId('today.page').waitFor();
}
