import {randomUUID} from 'node:crypto';
import {adminAuth} from '../../dev/seed/admin.mjs';
import {TEST_PASSWORD} from '../../dev/seed/members.mjs';

export function createCredentials() {
  return {
    email: `ana-${randomUUID().slice(0, 8)}@example.com`,
    password: TEST_PASSWORD,
  };
}

/** Creates an Auth account without a user document, as a first Google sign-in does. */
export async function createAccountWithoutConsent() {
  const credentials = createCredentials();
  await adminAuth.createUser(credentials);
  return credentials;
}

export function tapButton(scope, name) {
  return scope.getByRole('button', {name, exact: true}).tap();
}

export async function fillCredentials(page, {email, password}) {
  await page.getByLabel('Email', {exact: true}).fill(email);
  await page.getByLabel('Password', {exact: true}).fill(password);
}

export async function giveConsent(page) {
  for (const name of [/13 or older/, /about my faith/, /accept the terms/]) {
    await page.getByRole('checkbox', {name}).tap();
  }
}

/** Matches the Firestore SDK's log of a commit that `refuseWrites` answered. */
export const REFUSED_COMMIT_PATTERN =
  /@firebase\/firestore: .*RPC 'Commit' .*permission-denied/s;

/** Answers every Firestore commit with PERMISSION_DENIED until the returned function is called. */
export async function refuseWrites(page) {
  const urlPattern = /documents:commit/;
  await page.route(urlPattern, (route) =>
    route.fulfill({
      status: 403,
      json: {error: {status: 'PERMISSION_DENIED', message: 'Refused'}},
    }),
  );
  return () => page.unroute(urlPattern);
}
