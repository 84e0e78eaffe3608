import {createSampleRecords as createHighlights} from '../../dev/seed/scripture.sample.mjs';
import {createSampleRecords as createSnapshotResults} from '../../dev/seed/snapshot.sample.mjs';
import {createFeatureCapture, createMember, signIn, test} from '../support';
import {
  getVerse,
  goOfflineWithoutAssets,
  searchBible,
  tapButton,
} from '../support/scripture';

const NOW = Date.parse('2027-01-22T13:12:00Z');
const RECORDS = {
  ...createHighlights({now: NOW}),
  ...createSnapshotResults({now: NOW}),
};

const captureWhenVisible = createFeatureCapture('scripture');

test('reader', async ({page}) => {
  await signIn(page, await createMember({records: RECORDS}));
  await page.goto('/bible?osis=Ps.1');
  await getVerse(page, 'He will be like a tree').tap();
  await captureWhenVisible(page, 'Bible app', 'selection');
  await page.getByTestId('reader.chapterButton').tap();
  await captureWhenVisible(page, 'Genesis', 'books');
  await tapButton(page, '1 Thessalonians');
  await captureWhenVisible(page, 'All books', 'chapters');
  await tapButton(page, 'Chapter 5');
  await captureWhenVisible(page, 'the times and the seasons', 'prose');
  await tapButton(page, 'Text size');
  await captureWhenVisible(page, '100%', 'text-size');
  await tapButton(page, 'Close');
  await tapButton(page, 'Highlights');
  await captureWhenVisible(page, 'Come to me', 'highlights');
  await page.goto('/bible?osis=Acts.8.37');
  await captureWhenVisible(page, 'omits this verse', 'omitted-verse');
  await page.goto('/bible?osis=Ps.23.1');
  await page.getByTestId('reader.translationButton').tap();
  await captureWhenVisible(page, 'King James', 'translations');
  await page.getByRole('radio', {name: 'King James'}).tap();
  await captureWhenVisible(page, 'maketh me', 'kjv');
});

test('search', async ({page}) => {
  await signIn(page, await createMember());
  await page.goto('/bible/search');
  await captureWhenVisible(page, 'Find a passage', 'search');
  await searchBible(page, 'be still');
  await captureWhenVisible(page, 'verses ·', 'search-words');
  await searchBible(page, '1 Cor 13:4-7; John 22:1');
  await captureWhenVisible(page, 'Love is patient', 'search-references');
  await searchBible(page, 'all things through him who gives me strength');
  await captureWhenVisible(page, 'come closest', 'search-closest');
  await searchBible(page, 'telephone');
  await captureWhenVisible(page, 'No verses found', 'search-empty');
});

test('preview and states', async ({page}) => {
  const {snapshotResults} = RECORDS;
  await signIn(page, await createMember({records: {snapshotResults}}));
  await page.goto('/snapshot/results/sampleResult2');
  await page.getByText('Psalm 46:10').first().scrollIntoViewIfNeeded();
  await page.getByRole('link', {name: 'Psalm 46:10'}).tap();
  await captureWhenVisible(page, 'exalted among', 'preview');
  await page.goto('/bible/highlights');
  await captureWhenVisible(page, 'No highlights yet', 'highlights-empty');
  await goOfflineWithoutAssets(page);
  await tapButton(page, 'Open the Bible');
  await captureWhenVisible(page, 'isn’t saved', 'offline');
});
