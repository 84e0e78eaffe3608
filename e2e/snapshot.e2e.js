import {createSampleRecords} from '../dev/seed/snapshot.sample.mjs';
import {
  adminFirestore,
  createMember,
  expect,
  goOffline,
  goOnline,
  signIn,
  test,
} from './support';
import {answerStatements} from './support/snapshot';

const SAMPLE_RECORDS = createSampleRecords({
  now: Date.parse('2025-01-22T13:12:00Z'),
});

async function startSnapshot(page) {
  const member = await createMember();
  await signIn(page, member);
  await page.getByRole('button', {name: /Find your Theme/}).tap();
  return member;
}

async function countServerResults({uid}) {
  return (await adminFirestore.collection(`users/${uid}/snapshotResults`).get())
    .size;
}

test('acceptance 2: all answers 3 except prayer answers 1 give a prayer axis of 0 and the prayer Theme', async ({
  page,
}) => {
  await startSnapshot(page);

  await answerStatements(page, {from: 1, to: 4, label: 'Never'});
  await answerStatements(page, {from: 5, to: 24, label: 'Sometimes'});
  await page.getByRole('button', {name: 'See my result'}).tap();

  await expect(page.getByTestId('snapshotResult.diamond.prayer')).toHaveText(
    '0',
  );
  await expect(page.getByTestId('snapshotResult.diamond')).toHaveAccessibleName(
    'Your scores out of 100. Prayer 0. Bible reading 50. Journaling 50. Serving 50. Fasting 50. Worship 50.',
  );
  await expect(page.getByText('Your Theme · Prayer')).toBeVisible();
  await expect(page.getByRole('heading', {name: 'Be Still'})).toBeVisible();
});

test('a Snapshot resumes after an offline restart and syncs one result on reconnection', async ({
  page,
}) => {
  const member = await startSnapshot(page);
  await goOffline(page);
  await answerStatements(page, {from: 1, to: 6, label: 'Often'});
  await page.getByText('7 of 24', {exact: true}).waitFor();

  await page.goto('/');
  await page.getByRole('button', {name: /Continue at 7 of 24/}).tap();
  await answerStatements(page, {from: 7, to: 24, label: 'Rarely'});
  await page.getByRole('button', {name: 'See my result'}).tap();

  await expect(page.getByTestId('snapshotResult.diamond.prayer')).toHaveText(
    '75',
  );
  await expect(
    page.getByText('Saved on this phone · will retry'),
  ).toBeVisible();
  await goOnline(page);
  await expect.poll(() => countServerResults(member)).toBe(1);
});

test('a double tap answers one statement', async ({page}) => {
  await startSnapshot(page);

  await page.getByRole('radio', {name: 'Often'}).dblclick();

  await expect(page.getByText('2 of 24', {exact: true})).toBeVisible();
  await expect(page.getByRole('radio', {checked: true})).toHaveCount(0);
});

test('the result adds the habit of its Theme', async ({page}) => {
  await signIn(page, await createMember({records: SAMPLE_RECORDS}));
  await page.getByRole('button', {name: /Be Still/}).tap();

  await page.getByRole('button', {name: 'Add habit: Five quiet minutes'}).tap();
  await page.getByTestId('habitEditor.saveButton').tap();

  await expect(
    page.getByRole('button', {name: 'Open habit: Five quiet minutes'}),
  ).toBeVisible();
});

for (const [reducedMotion, initialScale] of [
  ['no-preference', 0],
  ['reduce', 1],
]) {
  test(`with reduced motion "${reducedMotion}" the diamond scales from ${initialScale} to 1`, async ({
    page,
  }) => {
    await page.emulateMedia({reducedMotion});
    await signIn(page, await createMember({records: SAMPLE_RECORDS}));
    await page.evaluate(() => {
      new window.MutationObserver(() => {
        window.initialTransform ??= document.querySelector(
          '[data-testid="snapshotResult.diamond.shape"]',
        )?.style.transform;
      }).observe(document.body, {childList: true, subtree: true});
    });

    await page.getByRole('button', {name: /Be Still/}).tap();

    await expect(page.getByTestId('snapshotResult.diamond.shape')).toHaveCSS(
      'transform',
      'matrix(1, 0, 0, 1, 0, 0)',
    );
    expect(await page.evaluate(() => window.initialTransform)).toBe(
      `scale(${initialScale})`,
    );
  });
}
