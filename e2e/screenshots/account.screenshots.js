import {
  adminAuth,
  captureScreen,
  createFeatureCapture,
  createMember,
  goOffline,
  signIn,
  test,
} from '../support';
import {
  createAccountWithoutConsent,
  createCredentials,
  fillCredentials,
  giveConsent,
  tapButton,
} from '../support/account';

async function submitSignIn(page, credentials) {
  await page.goto('/sign-in');
  await fillCredentials(page, credentials);
  await tapButton(page, 'Sign in');
}

const captureWhenVisible = createFeatureCapture('account');

test('sign-up and onboarding', async ({page}) => {
  await page.goto('/');
  await captureWhenVisible(page, 'Psalm 1:3', 'welcome');
  await tapButton(page, 'Create an account');
  await captureWhenVisible(page, 'Create your account', 'sign-up');
  await tapButton(page, 'Create account');
  await captureWhenVisible(page, 'Enter your email.', 'sign-up-invalid');
  await page.getByRole('link', {name: 'Terms of use'}).tap();
  await captureWhenVisible(page, 'In short', 'terms');
  await tapButton(page, 'Back');
  await page.getByRole('link', {name: 'Privacy policy'}).tap();
  await captureWhenVisible(page, 'We show no ads', 'privacy');
  await tapButton(page, 'Back');
  await fillCredentials(page, createCredentials());
  await giveConsent(page);
  await tapButton(page, 'Create account');
  await page.getByLabel('Name', {exact: true}).fill('Ana');
  await captureWhenVisible(page, 'Step 1 of 3', 'onboarding-name');
  await tapButton(page, 'Continue');
  await captureWhenVisible(page, 'Step 2 of 3', 'onboarding-time');
  await tapButton(page, 'Continue');
  await captureWhenVisible(page, 'Step 3 of 3', 'onboarding-snapshot');
});

test('sign-in and password reset', async ({page}) => {
  await page.goto('/sign-in');
  await captureWhenVisible(page, 'Welcome back', 'sign-in');
  await submitSignIn(page, createCredentials());
  await captureWhenVisible(page, 'don’t match', 'sign-in-refused');
  await tapButton(page, 'Forgot your password?');
  await captureWhenVisible(page, 'Reset your password', 'reset');
  await tapButton(page, 'Send reset link');
  await captureWhenVisible(page, 'Check your email', 'reset-sent');
});

test('consent', async ({page}) => {
  await submitSignIn(page, await createAccountWithoutConsent());
  await captureWhenVisible(page, 'Before you begin', 'consent');
});

test('first pull, loading and offline', async ({page}) => {
  await page.route(/Firestore\/Listen/, (route) => route.abort());
  await submitSignIn(page, await createMember());
  await captureWhenVisible(page, 'Getting your account ready', 'pull-loading');
  await goOffline(page);
  await captureWhenVisible(page, 'You’re offline', 'pull-offline');
});

test('first pull, failed', async ({page}) => {
  await page.addInitScript(() => {
    const {put} = window.IDBObjectStore.prototype;
    window.IDBObjectStore.prototype.put = function putUnlessPulled(value, key) {
      if (/^(cursor|records)\//.test(key)) {
        throw new Error('Storage is full');
      }
      return put.call(this, value, key);
    };
  });
  await submitSignIn(page, await createMember());
  await page.getByText('We could not load your account').waitFor();
  await captureScreen(page, 'account/pull-failed');
});

test('update required', async ({page}) => {
  await page.addInitScript(() => {
    const {put} = window.IDBObjectStore.prototype;
    window.IDBObjectStore.prototype.put = function putNewerVersion(value, key) {
      return put.call(this, key === 'storageVersion' ? '999' : value, key);
    };
  });
  await signIn(page, await createMember());
  await page.reload();
  await page.getByTestId('updateRequired.page').waitFor();
  await captureScreen(page, 'account/update-required');
});

test('revoked credentials', async ({page}) => {
  const member = await createMember();
  await signIn(page, member);
  await adminAuth.updateUser(member.uid, {disabled: true});
  await page.reload();
  await page.getByText('Please sign in again.').waitFor();
  await captureScreen(page, 'account/welcome-revoked');
});
