import {
  createFeatureCapture,
  createMember,
  goOffline,
  signIn,
  test,
} from '../support';
import {
  createCredentials,
  REFUSED_COMMIT_PATTERN,
  refuseWrites,
  tapButton,
} from '../support/account';

const SNAPSHOT_RESULT = {
  id: 'result1',
  answers: Array(24).fill(3),
  scores: {
    prayer: 50,
    bible: 50,
    journaling: 50,
    serving: 50,
    fasting: 50,
    worship: 50,
  },
  themeId: 'prayer',
  takenAt: Date.parse('2027-01-02T15:00:00Z'),
};

async function openMore(page, displayName = 'Ana Ruiz') {
  const {email} = createCredentials();
  await signIn(
    page,
    await createMember({
      email,
      user: {displayName},
      records: {snapshotResults: [SNAPSHOT_RESULT]},
    }),
  );
  await page.getByRole('tab', {name: 'More'}).tap();
}

const captureWhenVisible = createFeatureCapture('settings');

test('More and Settings', async ({page}) => {
  await openMore(page);
  await captureWhenVisible(page, 'Theme: ', 'more');
  await tapButton(page, 'Open settings');
  await captureWhenVisible(page, 'Appearance', 'settings');
  await tapButton(page, /Time zone/);
  await captureWhenVisible(page, 'Abidjan', 'time-zone');
  await page.getByRole('searchbox').fill('usa');
  await captureWhenVisible(page, 'Denver', 'time-zone-search');
  await page.getByRole('searchbox').fill('narnia');
  await captureWhenVisible(page, 'No place by that name', 'time-zone-empty');
  await tapButton(page, 'Close');
  await tapButton(page, /Name/);
  await captureWhenVisible(page, 'Your name', 'name');
  await tapButton(page, 'Back');
  await tapButton(page, /Everything is synced/);
  await captureWhenVisible(page, 'ready for your other devices', 'sync');
  await tapButton(page, 'Back');
  await tapButton(page, 'Sign out');
  await captureWhenVisible(page, 'Stay signed in', 'sign-out');
});

test('offline changes', async ({page}) => {
  await openMore(page);
  await tapButton(page, 'Open settings');
  await goOffline(page);
  await tapButton(page, /You’re offline/);
  await captureWhenVisible(page, 'Nothing is waiting', 'sync-offline');
  await tapButton(page, 'Back');
  await page.getByRole('switch', {name: 'Hide completed'}).tap();
  await tapButton(page, /1 change waiting/);
  await captureWhenVisible(page, 'nothing you need to do', 'sync-pending');
  await tapButton(page, 'Back');
  await tapButton(page, 'Sign out');
  await captureWhenVisible(page, 'Discard and sign out', 'sign-out-warning');
});

test('a refused change and a long name', async ({page, consoleMonitor}) => {
  consoleMonitor.allowMessage(REFUSED_COMMIT_PATTERN);
  await openMore(
    page,
    'María de los Ángeles Fernández-Villanueva y Castellanos',
  );
  await refuseWrites(page);
  await tapButton(page, 'Open settings');
  await page.getByRole('switch', {name: 'Hide completed'}).tap();
  await tapButton(page, /1 change could not sync/);
  await captureWhenVisible(page, 'Your name and settings', 'sync-refused');
  await tapButton(page, 'Try again');
  await captureWhenVisible(page, 'Trying again now', 'sync-retrying');
  await tapButton(page, 'Back');
  await captureWhenVisible(page, 'Sign out', 'settings-refused');
  await tapButton(page, 'Back');
  await captureWhenVisible(page, 'See what’s waiting', 'more-refused');
});
