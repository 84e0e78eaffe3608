import {extractImages, extractText, getDocumentProxy} from 'unpdf';
import {ACTIVE_HTML, UNICODE_TEXT} from '../__tests__/support/book';
import {readDocx} from '../__tests__/support/docx';
import {expect, goOffline, goOnline, test} from './support';
import {tapButton} from './support/account';
import {
  attachPhoto,
  openEntry,
  openJournal,
  typeInBody,
} from './support/journal';
import {
  downloadDocx,
  openExportPage,
  printPdf,
  selectOption,
} from './support/journalExport';
import {navigateInApp} from './support/routes';

/** A PDF stores Arabic as shaped glyphs in visual order. Returns `text` in logical order. */
function normalizeArabic(text) {
  return text.replace(/\p{Script=Arabic}+/gu, (word) =>
    [...word].reverse().join('').normalize('NFKC'),
  );
}

async function readPdf(bytes) {
  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  const {text} = await extractText(pdf, {mergePages: true});
  const images = await extractImages(pdf, pdf.numPages);
  return {
    text: normalizeArabic(text),
    imageSizes: images.map(({width, height}) => ({width, height})),
  };
}

/** Writes an entry with a 3:2 photo in the editor, and opens the export page from the timeline. */
async function writeEntryWithPhoto(openDevice) {
  const {page} = await openJournal(openDevice);
  await page.getByTestId('journal.writeButton').tap();
  await typeInBody(page, 'An early walk by the stream. ');
  await page.keyboard.insertText(UNICODE_TEXT);
  await attachPhoto(page);
  await page.getByTestId('journalEditor.page.backButton').tap();
  await tapButton(page, 'Export journal');
  return page;
}

test('acceptance 10: the PDF of an entry with a photo contains its text and image', async ({
  openDevice,
  consoleMonitor,
}) => {
  // Playwright injects its clock script into the sandboxed print frame.
  consoleMonitor.allowMessage(/Blocked script execution in 'about:srcdoc'/);
  const page = await writeEntryWithPhoto(openDevice);

  await tapButton(page, 'Export 1 entry');

  const {text, imageSizes} = await readPdf(await printPdf(page));
  expect(text).toContain(`An early walk by the stream. ${UNICODE_TEXT}`);
  expect(imageSizes).toEqual([{width: 1200, height: 800}]);
});

test('the DOCX of an entry with a photo contains its text and image', async ({
  openDevice,
}) => {
  const page = await writeEntryWithPhoto(openDevice);

  await selectOption(page, 'Word');
  await tapButton(page, 'Export 1 entry');

  const {lines, images, aspectRatios} = readDocx(await downloadDocx(page));
  const imageSize = await page.evaluate(async (bytes) => {
    const {width, height} = await window.createImageBitmap(new Blob([bytes]));
    return {width, height};
  }, images[0]);
  expect(lines).toContain(`An early walk by the stream. ${UNICODE_TEXT}`);
  expect(imageSize).toEqual({width: 1200, height: 800});
  expect(aspectRatios).toEqual([expect.closeTo(3 / 2)]);
});

test('an entry exports alone from its editor', async ({page}) => {
  await openExportPage(page, [{text: 'Included'}, {text: 'Excluded'}]);
  await navigateInApp(page, '/journal');
  await openEntry(page);

  await tapButton(page, 'Export this entry');
  await tapButton(page, 'Export 1 entry');

  const {text} = await readPdf(await printPdf(page));
  expect(text.match(/\w+cluded/g)).toEqual(['Included']);
});

test('chosen entries are exported oldest first', async ({page}) => {
  await openExportPage(
    page,
    [1, 2, 3].map((day) => ({date: `2027-01-0${day}`, text: `Walk ${day}`})),
  );

  await selectOption(page, 'Chosen entries');
  await page.getByRole('checkbox', {name: 'Walk 3'}).tap();
  await page.getByRole('checkbox', {name: 'Walk 1'}).tap();
  await tapButton(page, 'Use 2 entries');
  await tapButton(page, 'Export 2 entries');

  const {text} = await readPdf(await printPdf(page));
  expect(text.match(/Walk \d/g)).toEqual(['Walk 1', 'Walk 3']);
});

test('a date range selects the entries within it', async ({page}) => {
  await openExportPage(page, [{date: '2027-01-01'}, {date: '2027-01-02'}]);

  await selectOption(page, 'A date range');
  await page.getByTestId('journalExport.startDate').fill('2027-01-02');
  await tapButton(page, 'Export 1 entry');

  await expect(page.getByTitle('Journal-2027-01-02.pdf')).toBeAttached();
});

test('a photo that is unavailable offline is reported, and included on retry', async ({
  page,
}) => {
  await openExportPage(page, [{photos: [{width: 600, height: 400}]}]);
  await selectOption(page, 'PDF');
  await goOffline(page);
  await tapButton(page, 'Export 1 entry');
  await expect(page.getByText('1 photo is missing')).toBeVisible();

  await goOnline(page);
  await tapButton(page, 'Try again');
  await page.getByText('Your book is ready').waitFor();

  const {imageSizes} = await readPdf(await printPdf(page));
  expect(imageSizes).toEqual([{width: 600, height: 400}]);
});

test('the browser prints stored HTML without its script, handler or remote image', async ({
  page,
}) => {
  await openExportPage(page, [{bodyHtml: ACTIVE_HTML}]);
  await tapButton(page, 'Export 1 entry');
  await page.getByText('Your book is ready').waitFor();
  await page.locator('iframe[srcdoc]').evaluate(({contentWindow}) => {
    contentWindow.onbeforeprint = () => {
      window.printedHtml =
        contentWindow.document.querySelector('.text').innerHTML;
    };
  });

  await tapButton(page, 'Print or save as PDF');

  await expect
    .poll(() => page.evaluate(() => window.printedHtml))
    .toBe('<p>Kept</p>');
});
