import {writeContentItem} from '../dev/seed/contentDocuments.mjs';
import {createEnrollmentRecord} from '../dev/seed/enrollmentRecords.mjs';
import {SAMPLE_VIDEO} from '../dev/seed/sampleVideo.mjs';
import {createSampleRecords} from '../dev/seed/snapshot.sample.mjs';
import {addDays} from '../logic/calendar/dates';
import {expect, goOffline, goOnline, signIn, test} from './support';
import {tapButton} from './support/account';
import {
  ARTICLE,
  CHALLENGE,
  createChallengeRecords,
  getFrame,
} from './support/content';
import {NOW, openToday, TODAY} from './support/habits';
import {navigateInApp} from './support/routes';

// No other test's clock reaches this date, so no other test shows this devotional.
const DATED_DEVOTIONAL = {
  id: 'dated-test',
  date: '2090-03-10',
  title: 'A word for this morning',
  discipline: 'prayer',
  passageRef: 'Psalm 23:1–2',
  passageOsis: 'Ps.23.1-Ps.23.2',
  body: 'The first paragraph.\n\nCompare John 10:11.',
  reflection: 'Where do you need rest?',
};

const LONG_DEVOTIONAL = {
  ...DATED_DEVOTIONAL,
  id: 'long-test',
  date: '2091-03-10',
  body: `${'A paragraph.\n\n'.repeat(30)}Compare John 10:11.`,
};

function getCheckbox(page) {
  return page.getByRole('checkbox', {name: CHALLENGE.title});
}

test.describe('devotional', () => {
  test.beforeAll(() => writeContentItem('devotionals', DATED_DEVOTIONAL));

  async function openDatedDevotional(openDevice) {
    const {page} = await openToday(openDevice, {now: '2090-03-10T13:00:00Z'});
    await page.getByRole('button', {name: DATED_DEVOTIONAL.title}).tap();
    return page;
  }

  test('Today opens the passage, body and reflection', async ({openDevice}) => {
    const page = await openDatedDevotional(openDevice);

    await expect(page.getByTestId('devotional.passage')).toContainText(
      'is my shepherd',
    );
    await expect(page.getByRole('link', {name: 'John 10:11'})).toBeVisible();
    await expect(page.getByText(DATED_DEVOTIONAL.reflection)).toBeVisible();
  });

  test('a reference below the fold becomes a link when it is scrolled to', async ({
    openDevice,
  }) => {
    await writeContentItem('devotionals', LONG_DEVOTIONAL);
    const {page} = await openToday(openDevice, {now: '2091-03-10T13:00:00Z'});
    const link = page.getByRole('link', {name: 'John 10:11'});
    await page.getByRole('button', {name: LONG_DEVOTIONAL.title}).tap();
    await expect(page.getByTestId('devotional.passage')).toContainText(
      'is my shepherd',
    );
    await expect(link).toHaveCount(0);

    await page.getByText('Compare John 10:11.').scrollIntoViewIfNeeded();

    await expect(link).toBeVisible();
  });

  test('the passage opens in a Bible app and in the reader', async ({
    openDevice,
  }) => {
    const page = await openDatedDevotional(openDevice);
    await page.evaluate(() => {
      window.open = (url) => {
        window.openedUrl = url;
      };
    });

    await tapButton(page, 'Open in Bible app');
    await expect
      .poll(() => page.evaluate(() => window.openedUrl))
      .toMatch(/^https:.*23/);

    await tapButton(page, 'Read passage');
    await expect(page.getByText('He restores my soul')).toBeVisible();
  });

  test('the reflection starts a journal entry', async ({openDevice}) => {
    const page = await openDatedDevotional(openDevice);

    await tapButton(page, 'Write in your journal');

    await expect(page.getByTestId('journalEditor.page')).toContainText(
      DATED_DEVOTIONAL.reflection,
    );
  });

  test('a cached devotional appears offline at its local midnight', async ({
    openDevice,
  }) => {
    const {page} = await openToday(openDevice, {
      timeZone: 'Asia/Tokyo',
      now: '2090-03-09T23:50:00+09:00',
    });
    const cover = page.getByTestId('today.devotional');
    await expect(cover).not.toContainText(DATED_DEVOTIONAL.title);
    await goOffline(page);
    await page.reload();
    await cover.waitFor();

    await page.clock.fastForward('11:00');

    await expect(cover).toContainText(DATED_DEVOTIONAL.title);
  });

  test('past days open their own devotional', async ({openDevice}) => {
    const {page} = await openToday(openDevice, {now: '2090-03-12T13:00:00Z'});
    await navigateInApp(page, '/devotional');

    await tapButton(page, 'Past days');
    await page.getByRole('button', {name: 'March 10'}).tap();

    await expect(page.getByText(DATED_DEVOTIONAL.reflection)).toBeVisible();
  });
});

test.describe('challenges', () => {
  test('the Snapshot result leads to a challenge whose first task appears on Today', async ({
    openDevice,
  }) => {
    const {page} = await openToday(openDevice, {
      records: createSampleRecords({now: NOW}),
    });
    await page.getByRole('button', {name: 'Your Theme'}).tap();
    await tapButton(page, 'See prayer challenges');
    await expect(page.getByTestId(/^challenges\.item\./)).toHaveText([
      /^Prayer/,
      /^Prayer/,
    ]);

    await page.getByRole('button', {name: CHALLENGE.title}).tap();
    await tapButton(page, 'Join challenge');
    await page.getByText('Today · Day 1').waitFor();
    await page.goto('/');

    await expect(page.getByText(CHALLENGE.tasks[0])).toBeVisible();
  });

  test('a reference in the task on Today opens the verse preview', async ({
    openDevice,
  }) => {
    const challenge = {
      ...CHALLENGE,
      tasks: ['Rest.', 'Read Psalm 46:10 slowly.'],
    };
    const enrollment = createEnrollmentRecord(challenge, [addDays(TODAY, -1)]);
    const {page} = await openToday(openDevice, {
      records: {challengeEnrollments: [enrollment]},
    });
    await page.getByText(challenge.tasks[1]).scrollIntoViewIfNeeded();

    await page.getByText('Psalm 46:10', {exact: true}).tap();

    await expect(page.getByTestId('versePreview')).toContainText('Be still');
  });

  test('a task completed offline after missed days reaches a second device', async ({
    openDevice,
  }) => {
    const {page, member} = await openToday(openDevice, {
      records: createChallengeRecords({completedCount: 2, missedCount: 3}),
    });
    await expect(page.getByText('Challenge · Day 3 of 7')).toBeVisible();
    await goOffline(page);
    await getCheckbox(page).tap();
    await expect(getCheckbox(page)).toBeChecked();
    await page.reload();
    await expect(getCheckbox(page)).toBeChecked();

    await goOnline(page);
    const secondPage = await openDevice({now: NOW});
    await signIn(secondPage, member);

    await expect(getCheckbox(secondPage)).toBeChecked();
  });

  test('leaving keeps the progress until a restart', async ({openDevice}) => {
    const {page} = await openToday(openDevice, {
      records: createChallengeRecords({completedCount: 2}),
    });
    await page.getByText(CHALLENGE.tasks[2]).tap();
    await tapButton(page, 'Challenge options');
    await page.getByRole('button', {name: 'Leave challenge'}).tap();
    await expect(page.getByText('Challenge · Day 3 of 7')).toHaveCount(0);

    await tapButton(page, 'Pick up where you left off');
    await expect(page.getByText('Today · Day 3')).toBeVisible();

    await tapButton(page, 'Challenge options');
    await page.getByRole('button', {name: 'Restart'}).tap();
    await tapButton(page, 'Restart from day 1');
    await expect(page.getByText('0 of 7 days done')).toBeVisible();
  });

  test('the last task opens the finish screen', async ({openDevice}) => {
    const {page} = await openToday(openDevice, {
      records: createChallengeRecords({completedCount: 6}),
    });

    await getCheckbox(page).tap();
    await expect(page.getByText('You saw it through')).toBeVisible();

    await tapButton(page, 'Find another challenge');
    await expect(
      page.getByTestId(`challenges.item.${CHALLENGE.id}`),
    ).toContainText('Finished');
  });
});

test.describe('library', () => {
  test.beforeAll(() => writeContentItem('libraryItems', SAMPLE_VIDEO));

  async function openLibrary(openDevice, filterNames) {
    const {page} = await openToday(openDevice);
    await page.getByRole('tab', {name: 'More'}).tap();
    await tapButton(page, 'Library');
    for (const name of filterNames) {
      await page.getByRole('radio', {name}).tap();
    }
    return page;
  }

  test('an article opens offline, and its references open the verse preview', async ({
    openDevice,
  }) => {
    const page = await openLibrary(openDevice, ['Articles', 'Fasting']);
    await expect(page.getByTestId(/^library\.item\./)).toHaveCount(3);
    await goOffline(page);

    await page.getByRole('button', {name: ARTICLE.title}).tap();
    const frame = getFrame(page, ARTICLE.title);
    await frame.getByText('Psalm 63').scrollIntoViewIfNeeded();
    const link = frame.getByRole('link').first();
    await link.tap();

    await expect(page.getByTestId('versePreview')).toContainText(
      await link.textContent(),
    );
  });

  test('a reference in an article becomes a link when it is scrolled to', async ({
    openDevice,
  }) => {
    const page = await openLibrary(openDevice, ['Articles', 'Fasting']);
    await page.getByRole('button', {name: ARTICLE.title}).tap();
    const frame = getFrame(page, ARTICLE.title);
    const paragraph = frame.getByRole('listitem').last();
    await expect(paragraph).not.toBeInViewport();
    await expect(paragraph.getByRole('link')).toHaveCount(0);

    await paragraph.scrollIntoViewIfNeeded();

    await expect(paragraph.getByRole('link').first()).toBeVisible();
  });

  test('a video plays', async ({openDevice}) => {
    const page = await openLibrary(openDevice, ['Videos']);

    await page.getByRole('button', {name: SAMPLE_VIDEO.title}).tap();
    await tapButton(page, 'Play video');

    const video = getFrame(page, 'Video player').locator('video');
    await expect
      .poll(() => video.evaluate(({currentTime}) => currentTime))
      .toBeGreaterThan(0);
  });

  test('a filter without videos offers the whole library', async ({
    openDevice,
  }) => {
    const page = await openLibrary(openDevice, ['Videos', 'Fasting']);
    await expect(page.getByText('No videos here yet')).toBeVisible();

    await tapButton(page, 'See the whole library');

    await expect(page.getByText('min read').first()).toBeVisible();
  });
});
