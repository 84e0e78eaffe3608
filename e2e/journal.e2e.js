import {createEntryRecord} from '../dev/seed/journalRecords.mjs';
import {expect, goOffline, goOnline, test} from './support';
import {tapButton} from './support/account';
import {NOW} from './support/habits';
import {
  attachPhoto,
  focusBody,
  getBodyInput,
  openEntry,
  openJournal,
  openSecondJournal,
  pasteInBody,
  readServerEntries,
  tapInsertAction,
  tapJournalTab,
  typeInBody,
} from './support/journal';

const HOUR_MS = 3_600_000;
const ONE_ENTRY = {
  records: {journalEntries: [createEntryRecord({text: 'Start.'})]},
};

async function openNewEntry(openDevice) {
  const account = await openJournal(openDevice);
  await tapButton(account.page, 'Write');
  return account;
}

function toggleFormat(page, name) {
  return page.getByRole('switch', {name}).tap();
}

function expectServerBody(member, bodyHtml) {
  return expect
    .poll(() => readServerEntries(member))
    .toMatchObject([{bodyHtml}]);
}

function countLoadedImages(scope) {
  return scope
    .locator('img')
    .evaluateAll(
      (images) => images.filter((image) => image.naturalWidth > 0).length,
    );
}

test('an entry and its photo reach a second device', async ({openDevice}) => {
  const {member, page} = await openNewEntry(openDevice);
  await page.getByLabel('Title').fill('An early walk');
  await typeInBody(page, '🙏🏽 祷告 صلاة <&>');
  await attachPhoto(page);
  await tapButton(page, 'Back');

  const secondPage = await openSecondJournal(openDevice, member);

  const timeline = secondPage.getByTestId('journal.page');
  await expect(timeline).toContainText('An early walk🙏🏽 祷告 صلاة <&>');
  await expect.poll(() => countLoadedImages(timeline)).toBe(1);
});

test('the toolbar applies every format', async ({openDevice}) => {
  const {member, page} = await openNewEntry(openDevice);

  for (const [format, text] of [
    ['Heading', 'Heading\n'],
    ['Bulleted list', 'Bullet\n'],
    ['Numbered list', 'Number\n'],
    ['Quote', 'Quote'],
    ['Bold', 'Bold'],
    ['Italic', 'Both'],
  ]) {
    await toggleFormat(page, format);
    await expect(getBodyInput(page)).toBeFocused();
    await page.keyboard.type(text);
  }
  await tapButton(page, 'Back');

  await expectServerBody(
    member,
    '<h2>Heading</h2><ul><li>Bullet</li></ul><ol><li>Number</li></ol><blockquote><p>Quote<b>Bold</b><b><i>Both</i></b></p></blockquote>',
  );
});

test('text survives the app being killed while the camera is open', async ({
  openDevice,
}) => {
  const {page} = await openNewEntry(openDevice);
  await goOffline(page);
  await typeInBody(page, 'Before the camera');
  await tapInsertAction(page, 'Camera');
  await page.getByRole('dialog', {name: 'Camera'}).waitFor();

  await page.goto('/');
  await tapJournalTab(page);

  await expect(page.getByText('Before the camera')).toBeVisible();
  await expect(
    page.getByText('Saved on this phone · will retry'),
  ).toBeVisible();
});

test('offline edits on two devices keep both texts and both photos', async ({
  openDevice,
}) => {
  const {member, page} = await openJournal(openDevice, ONE_ENTRY);
  const laterPage = await openSecondJournal(openDevice, member, NOW + HOUR_MS);
  for (const [device, text] of [
    [page, ' Earlier.'],
    [laterPage, ' Later.'],
  ]) {
    await openEntry(device);
    await goOffline(device);
    await typeInBody(device, text);
    await attachPhoto(device);
  }

  await goOnline(page);
  await goOnline(laterPage);

  await expect(getBodyInput(page)).toHaveText('Start. Later.');
  await expect(page.getByRole('button', {name: 'Remove photo'})).toHaveCount(2);
  await tapButton(laterPage, 'See earlier version');
  await tapButton(laterPage, 'Restore this version');
  await expect(getBodyInput(laterPage)).toHaveText('Start. Earlier.');
});

test('pasted scripts, event handlers and remote images are inert', async ({
  openDevice,
  previewUrl,
}) => {
  const {member, page} = await openNewEntry(openDevice);
  const requestedUrls = [];
  page.on('request', (request) => requestedUrls.push(request.url()));
  await typeInBody(page, 'Safe ');

  await pasteInBody(
    page,
    `<p onclick="window.wasRun=true"><u>words</u><img src="${previewUrl}/pasted.png" onerror="window.wasRun=true"></p><script>window.wasRun=true</script>`,
  );
  await expect(getBodyInput(page).locator('img, u, [onclick]')).toHaveCount(0);
  await page.keyboard.type(' remain');
  await tapButton(page, 'Back');

  await expectServerBody(member, '<p>Safe words remain</p>');
  expect(await page.evaluate(() => window.wasRun)).toBeUndefined();
  expect(requestedUrls).not.toContain(`${previewUrl}/pasted.png`);
});

test('an addition past the length limit is refused and 20,000 earlier words stay', async ({
  openDevice,
}) => {
  const {member, page} = await openNewEntry(openDevice);
  const html = `<p>Great${' faithfulness'.repeat(99)}</p>`.repeat(200);
  await focusBody(page);
  await pasteInBody(page, html);

  await pasteInBody(page, html);

  await expect(page.getByText('Too long for one entry')).toBeVisible();
  await tapButton(page, 'Keep editing');
  await expect(getBodyInput(page).locator('p')).toHaveCount(200);
  await tapButton(page, 'Back');
  await expectServerBody(member, html);
});

test('a verse is inserted into a template at the cursor', async ({
  openDevice,
}) => {
  const {page} = await openNewEntry(openDevice);
  await tapButton(page, 'Template');
  await page.getByText('SOAP').tap();

  await tapInsertAction(page, 'Verse');
  await page.getByLabel('Reference').fill('jn 11:35');
  await tapButton(page, 'Add to entry');

  await expect(getBodyInput(page)).toHaveText(
    'ScriptureJesus wept.John 11:35 (WEB)ObservationApplicationPrayer',
  );
});
