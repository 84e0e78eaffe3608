import {createSampleRecords} from '../dev/seed/snapshot.sample.mjs';
import {createMember, expect, goOnline, signInAt, test} from './support';
import {getBodyInput} from './support/journal';
import {navigateInApp} from './support/routes';
import {
  getVerse,
  goOfflineWithoutAssets,
  recordBookRequests,
  searchBible,
  tapButton,
} from './support/scripture';

async function openPath(page, path, memberOptions) {
  const member = await createMember(memberOptions);
  await signInAt(page, member, path);
  return member;
}

test('the app loads no book until the reader loads one', async ({page}) => {
  const bookUrls = recordBookRequests(page);
  await openPath(page, '/more');

  await tapButton(page, 'Bible');

  await expect(getVerse(page, 'In the beginning')).toBeVisible();
  expect(bookUrls).toEqual([expect.stringContaining('web_Gen')]);
});

test('the picker and Next chapter navigate across books', async ({page}) => {
  await openPath(page, '/bible');

  await page.getByTestId('reader.chapterButton').tap();
  await page.getByRole('searchbox', {name: 'Find a book'}).fill('mal');
  await tapButton(page, 'Malachi');
  await tapButton(page, 'Chapter 4');
  await tapButton(page, 'Next chapter');

  await expect(page.getByRole('heading', {name: 'Matthew 1'})).toBeVisible();
});

test('the position survives a new translation, a new text size and a restart', async ({
  page,
}) => {
  await openPath(page, '/bible?osis=Ps.119');
  const webVerse = getVerse(page, 'How sweet are your promises');
  // Unlike evaluate(), this waits for a stable layout, from which the reader measures its verses.
  await webVerse.scrollIntoViewIfNeeded();
  await webVerse.evaluate((element) => element.scrollIntoView());
  const kjvVerse = getVerse(page, 'How sweet are thy words');

  await page.getByTestId('reader.translationButton').tap();
  await page.getByRole('radio', {name: 'King James'}).tap();
  await expect(kjvVerse).toBeInViewport();

  await tapButton(page, 'Text size');
  await tapButton(page, 'Increase Bible text');
  await expect(kjvVerse).toHaveCSS('font-size', '20.9px');
  await expect(kjvVerse).toBeInViewport();

  await page.goto('/bible');
  await expect(kjvVerse).toBeInViewport();
});

test('an offline highlight reaches a second device', async ({
  page,
  openDevice,
}) => {
  const member = await openPath(page, '/bible?osis=John.3.16');
  await getVerse(page, 'For God so loved').tap();
  await getVerse(page, 'For God didn’t send').tap();
  await goOfflineWithoutAssets(page);

  await tapButton(page, 'Highlight in blue');
  await goOnline(page);

  const secondPage = await openDevice();
  await signInAt(secondPage, member, '/bible/highlights');
  await expect(
    secondPage.getByRole('button', {name: 'Highlighted in blue John 3:16–17'}),
  ).toBeVisible();
});

test('removing a highlight can be undone', async ({page}) => {
  const highlights = [{id: 'Ps.1.2', color: 'rose', highlightedAt: 1}];
  await openPath(page, '/bible/highlights', {records: {highlights}});

  await tapButton(page, 'Remove the highlight on Psalm 1:2');
  await expect(page.getByText('No highlights yet')).toBeVisible();
  await tapButton(page, 'Undo');

  await expect(page.getByText('but his delight')).toBeVisible();
});

test('Copy writes the verse and its reference to the clipboard', async ({
  page,
}) => {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await openPath(page, '/bible?osis=John.11.35');

  await getVerse(page, 'Jesus wept').tap();
  await tapButton(page, 'Copy');

  await expect(page.getByText('Copied John 11:35')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    'Jesus wept.\nJohn 11:35 (WEB)',
  );
});

test('a typed reference opens the reader at its verse', async ({page}) => {
  await openPath(page, '/bible/search');

  await searchBible(page, 'jn 3:16–4:2');
  await page.getByRole('button', {name: 'John 3:16–4:2'}).tap();

  await expect(getVerse(page, 'For God so loved')).toBeInViewport({ratio: 1});
});

test('search explains references that the translation lacks', async ({
  page,
}) => {
  await openPath(page, '/bible/search');

  await searchBible(page, 'John 22:1; Acts 8:37');

  await expect(page.getByText('John has 21 chapters.')).toBeVisible();
  await expect(page.getByText('omits this verse')).toBeVisible();
});

test('a word search works offline once the books are cached', async ({
  page,
}) => {
  await openPath(page, '/bible/search');
  await searchBible(page, 'hope');
  await page.getByTestId('bibleSearch.verse').first().waitFor();
  await goOfflineWithoutAssets(page);
  await page.reload();

  await searchBible(page, 'the Lord is my shepherd');

  await expect(page.getByTestId('bibleSearch.match').first()).toHaveText(
    'Yahweh is my shepherd',
  );
});

test('an offline browser reads only the books that it has opened', async ({
  page,
}) => {
  await openPath(page, '/bible?osis=Mal.4');
  await getVerse(page, 'the day comes').waitFor();
  await goOfflineWithoutAssets(page);

  await page.reload();
  await expect(getVerse(page, 'the day comes')).toBeVisible();

  await tapButton(page, 'Next chapter');
  await expect(page.getByText('This book isn’t saved')).toBeVisible();
});

test('a reference in text opens a preview that leads to the reader', async ({
  page,
}) => {
  const records = createSampleRecords({now: Date.parse('2027-01-01')});
  await openPath(page, '/snapshot/results/sampleResult2', {records});

  await page.getByRole('link', {name: 'Psalm 46:10'}).tap();
  await expect(page.getByRole('dialog')).toContainText(
    'exalted among the nations',
  );
  await tapButton(page, 'Read the chapter');

  await expect(getVerse(page, 'Be still, and know')).toBeInViewport();
});

test('the translation chosen in Settings applies to the reader', async ({
  page,
}) => {
  await openPath(page, '/settings');
  const row = page.getByTestId('settings.bibleTranslation');

  await row.tap();
  await page.getByRole('radio', {name: 'King James'}).tap();
  await expect(row).toContainText('King James Version');
  await navigateInApp(page, '/bible?osis=Ps.23');

  await expect(getVerse(page, 'The LORD is my shepherd')).toBeVisible();
});

test('Pray starts a request from the selected verse', async ({page}) => {
  await openPath(page, '/bible?osis=John.11.35');

  await getVerse(page, 'Jesus wept').tap();
  await tapButton(page, 'Pray');

  await expect(page.getByRole('textbox', {name: 'Details'})).toBeVisible();
  await expect(page.getByText('John 11:35')).toBeVisible();
});

test('Journal starts an entry that quotes the selected verse', async ({
  page,
}) => {
  await openPath(page, '/bible?osis=John.11.35');

  await getVerse(page, 'Jesus wept').tap();
  await tapButton(page, 'Journal');

  await expect(getBodyInput(page)).toContainText('Jesus wept');
});
