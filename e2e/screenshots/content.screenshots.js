import {writeContentItem} from '../../dev/seed/contentDocuments.mjs';
import {createEnrollmentRecord} from '../../dev/seed/enrollmentRecords.mjs';
import {createHabitRecords} from '../../dev/seed/habitRecords.mjs';
import {SAMPLE_VIDEO} from '../../dev/seed/sampleVideo.mjs';
import {createSampleRecords} from '../../dev/seed/snapshot.sample.mjs';
import {
  captureScreen,
  createFeatureCapture,
  createMember,
  goOffline,
  goOnline,
  signIn,
  test,
} from '../support';
import {tapButton} from '../support/account';
import {
  ARTICLE,
  CHALLENGE,
  createChallengeRecords,
  getFrame,
} from '../support/content';
import {failPull} from '../support/failPull';
import {
  LONGEST_NAME,
  NOW,
  openToday,
  TODAY,
  UNBROKEN_NAME,
} from '../support/habits';

const captureWhenVisible = createFeatureCapture('content');

test('devotionals', async ({openDevice}) => {
  const {page} = await openToday(openDevice, {
    records: {
      ...createHabitRecords(TODAY, [{name: 'Morning prayer', pattern: 'DDDD'}]),
      ...createChallengeRecords({completedCount: 2}),
      ...createSampleRecords({now: NOW}),
    },
  });
  await captureWhenVisible(page, 'Devotional · ', 'today');
  await page.getByTestId('today.devotional').tap();
  await captureWhenVisible(page, 'Read passage', 'devotional');
  await page.getByTestId('devotional.reflection').scrollIntoViewIfNeeded();
  await captureWhenVisible(
    page,
    'Write in your journal',
    'devotional-reflection',
  );
  await tapButton(page, 'Past days');
  await captureWhenVisible(page, 'January 21', 'devotionals');
  await page.goto('/');
  await page.getByTestId('today.themeRow').scrollIntoViewIfNeeded();
  await captureWhenVisible(page, 'Your Theme', 'today-challenge');
  await page.getByTestId('today.themeRow').tap();
  await captureWhenVisible(page, 'See prayer challenges', 'snapshot-result');
  await page.goto('/devotional?date=2027-01-23');
  await captureWhenVisible(page, 'Nothing here yet', 'devotional-future');
});

test('challenges', async ({openDevice}) => {
  const {page} = await openToday(openDevice, {
    records: createChallengeRecords({completedCount: 6, missedCount: 1}),
  });
  await page.goto('/challenges');
  await captureWhenVisible(page, '6 of 7 days done', 'challenges');
  await page.getByTestId(`challenges.item.${CHALLENGE.id}`).tap();
  await captureWhenVisible(page, 'waited for you', 'challenge-active');
  await tapButton(page, 'Challenge options');
  await captureWhenVisible(page, 'Leave challenge', 'challenge-menu');
  await page.getByTestId('challenge.menu.closeButton').tap();
  await page.getByText('Day 6 · done').scrollIntoViewIfNeeded();
  await captureWhenVisible(page, 'Day 6 · done', 'challenge-days');
  await tapButton(page, 'Mark day 7 done');
  await captureWhenVisible(page, 'You saw it through', 'challenge-finish');
  await page.goto('/challenges?discipline=fasting');
  await page
    .getByTestId(/^challenges\.item\./)
    .first()
    .tap();
  await captureWhenVisible(page, 'Join challenge', 'challenge');
});

test('a challenge with a long title and task', async ({openDevice}) => {
  const challenge = {
    ...CHALLENGE,
    title: LONGEST_NAME + UNBROKEN_NAME,
    tasks: CHALLENGE.tasks.map(() => `${LONGEST_NAME}. `.repeat(8)),
  };
  const {page} = await openToday(openDevice, {
    records: {
      challengeEnrollments: [createEnrollmentRecord(challenge, [TODAY])],
    },
  });
  const todayRow = page.getByTestId(`today.challenge.${CHALLENGE.id}`);
  await todayRow.scrollIntoViewIfNeeded();
  await captureScreen(page, 'content/long-name-today');
  await todayRow.tap();
  await captureWhenVisible(page, '1 of 7 days done', 'long-name-challenge');
});

test('library', async ({openDevice}) => {
  await writeContentItem('libraryItems', SAMPLE_VIDEO);
  const {page} = await openToday(openDevice);
  await page.goto('/library?type=video&discipline=fasting');
  await captureWhenVisible(page, 'No videos here yet', 'library-empty');
  await tapButton(page, 'See the whole library');
  await captureWhenVisible(page, 'min read', 'library');

  await page.goto(`/library/${ARTICLE.id}`);
  await getFrame(page, ARTICLE.title).getByRole('main').waitFor();
  await captureWhenVisible(page, 'Article', 'article');

  await page.goto(`/library/${SAMPLE_VIDEO.id}`);
  await getFrame(page, SAMPLE_VIDEO.title).getByRole('main').waitFor();
  await captureWhenVisible(page, 'Video', 'video');
  await goOffline(page);
  await tapButton(page, 'Play video');
  await captureWhenVisible(page, 'needs a connection', 'video-offline');
  await goOnline(page);
  await getFrame(page, 'Video player').locator('video').waitFor();
  await captureWhenVisible(page, 'Video', 'video-playing');
});

for (const [collection, path] of [
  ['devotionals', 'devotional'],
  ['challenges', 'challenges'],
  ['libraryItems', 'library'],
]) {
  test(`${collection} are not on the device`, async ({page}) => {
    await failPull(page, collection);
    await signIn(page, await createMember());
    await page.goto(`/${path}`);
    await page.getByText('We could not load').waitFor();
    await captureScreen(page, `content/${path}-error`);
    await goOffline(page);
    await page.getByText('will arrive when you reconnect').waitFor();
    await captureScreen(page, `content/${path}-offline`);
  });
}
