import {seedOperatorQueues} from '../dev/seed/sampleOperatorQueues.mjs';
import {
  DELETED_ROUTES,
  FIRST_RUN_ROUTES,
  SIGNED_OUT_ROUTES,
  SUSPENDED_ROUTES,
} from '../navigation/routes/accountRoutes';
import {adminAuth, createMember, expect, signIn, test} from './support';
import {listSeriousViolations} from './support/accessibility';
import {
  createAccountWithoutConsent,
  fillCredentials,
  giveConsent,
  tapButton,
} from './support/account';
import {DESKTOP_OPTIONS, getButton} from './support/editor';
import {confirmDeletion, signInSuspended} from './support/ownData';
import {formatRoutePath, listRoutes, navigateInApp} from './support/routes';
import {createSampleAccount} from './support/sampleAccount';
import {listSmallTargets} from './support/touchTargets';
import {waitForContent} from './support/waitForContent';

const MEMBER_TEST_TIMEOUT_MS = 480_000;

// A new route is a member's route by default, so it is visited or fails the test.
const NON_MEMBER_ROUTES = [
  ...SIGNED_OUT_ROUTES,
  ...FIRST_RUN_ROUTES,
  ...SUSPENDED_ROUTES,
  ...DELETED_ROUTES,
];

/** Waits for the open screen's content, then checks it with axe and measures its controls. */
async function expectAccessible(page, name) {
  await waitForContent(page);
  const errorButtons = page
    .getByText(/^(Go back|Try again)$/)
    .filter({visible: true});

  expect
    .soft(
      [
        ...(await errorButtons.allTextContents()),
        ...(await listSeriousViolations(page)),
        ...(await listSmallTargets(page)),
      ],
      name,
    )
    .toEqual([]);
}

async function expectAccessibleRoute(page, route, params) {
  const urlPath = formatRoutePath(route, params);
  await navigateInApp(page, urlPath);
  await expectAccessible(page, route.name);
  // The navigator replaces a path that it has no route for.
  expect(decodeURIComponent(new URL(page.url()).pathname)).toBe(urlPath);
}

async function submitSignIn(page, credentials) {
  await fillCredentials(page, credentials);
  await tapButton(page, 'Sign in');
}

test.describe('at 320 points wide', () => {
  test.use({viewport: {width: 320, height: 844}});

  test('the signed-out and first-run screens are accessible', async ({
    page,
  }) => {
    await page.goto('/');
    await page.getByTestId('welcome.page').waitFor();
    for (const route of SIGNED_OUT_ROUTES) {
      await expectAccessibleRoute(page, route);
    }

    await navigateInApp(page, '/sign-in');
    await submitSignIn(page, await createAccountWithoutConsent());
    await page.getByTestId('consent.page').waitFor();
    await expectAccessible(page, 'Consent');
    await giveConsent(page);
    await tapButton(page, 'Agree and continue');
    await page.getByLabel('Name', {exact: true}).fill('Ana');
    await expectAccessible(page, 'Step 1 of 3');
    for (const stepTitle of ['Step 2 of 3', 'Step 3 of 3']) {
      await tapButton(page, 'Continue');
      await page.getByText(stepTitle).waitFor();
      await expectAccessible(page, stepTitle);
    }
  });

  test('the screens of a suspended and a deleted account are accessible', async ({
    page,
  }) => {
    const member = await createMember();
    await signInSuspended(page, member);
    await expectAccessible(page, 'AccountSuspended');

    await tapButton(page, 'Delete account');
    await confirmDeletion(page, member.password);
    await page.getByTestId('accountDeleted.page').waitFor();
    await expectAccessible(page, 'AccountDeleted');
  });

  test('every tab and route of a member is accessible', async ({page}) => {
    test.setTimeout(MEMBER_TEST_TIMEOUT_MS);
    const {member, getParams} = await createSampleAccount();
    await signIn(page, member);
    await page.getByText('Morning prayer').first().waitFor();

    for (const tab of await page.getByRole('tab').all()) {
      await tab.tap();
      await expectAccessible(page, await tab.getAttribute('aria-label'));
    }
    for (const route of listRoutes()) {
      if (!NON_MEMBER_ROUTES.includes(route)) {
        await expectAccessibleRoute(page, route, getParams(route.name));
      }
    }
  });
});

test.describe('at desktop size', () => {
  test.use(DESKTOP_OPTIONS);

  test('every section and form of the content editor is accessible', async ({
    page,
  }) => {
    const member = await createMember();
    await adminAuth.setCustomUserClaims(member.uid, {
      editor: true,
      moderator: true,
    });
    await seedOperatorQueues();
    await page.goto('/editor');
    await page.getByTestId('signIn.page').waitFor();
    await expectAccessible(page, 'Editor sign-in');
    await submitSignIn(page, member);
    const sections = page
      .getByTestId('editor.sections')
      .filter({visible: true});
    await sections.waitFor();

    for (const link of await sections.getByRole('button').all()) {
      const name = await link.getAttribute('aria-label');
      await link.click();
      await expectAccessible(page, name);

      const rows = page.getByTestId('editor.row').filter({visible: true});
      if ((await rows.count()) > 0) {
        await rows.first().click();
        await getButton(page, 'Publish').waitFor();
        await expectAccessible(page, `${name} form`);
      }
    }
  });
});
