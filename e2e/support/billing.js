import {signIn} from './signIn';

export async function openPlanPage(page, member) {
  await signIn(page, member);
  await page.getByRole('tab', {name: 'More'}).tap();
  await page.getByRole('button', {name: 'Plan & billing'}).tap();
}

export function setStoreOutcome(page, outcome) {
  return page.evaluate(
    (value) => window.fakeBilling.setOutcome(value),
    outcome,
  );
}

/** Fails every request to the callable `name` until the returned function is called. */
export async function failCallable(page, name) {
  await page.route(`**/${name}`, (route) => route.abort());
  return () => page.unroute(`**/${name}`);
}

export async function fillInquiry(page) {
  await page.getByLabel('Church or ministry').fill('Grace Chapel');
  await page.getByRole('radio', {name: '151–500'}).tap();
}
