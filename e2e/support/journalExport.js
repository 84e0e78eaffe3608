import {readFile} from 'node:fs/promises';
import {writeRecords} from '../../dev/seed/documents.mjs';
import {createEntryRecord} from '../../dev/seed/journalRecords.mjs';
import {storeAttachment} from '../../dev/seed/media.mjs';
import {createMember} from '../../dev/seed/members.mjs';
import {signInAt} from './signIn';

/** Runs in the page. Returns a JPEG's base64, with grain so that it compresses like a photo. */
function drawLandscape({width, height, hue = 165}) {
  const canvas = Object.assign(window.document.createElement('canvas'), {
    width,
    height,
  });
  const context = canvas.getContext('2d');
  const circles = [
    [0.5, 0.5, 2, `hsl(${hue + 30} 45% 85%)`],
    [0.7, 0.3, 0.08, 'hsl(42 85% 70%)'],
    [0.2, 1.3, 0.55, `hsl(${hue} 25% 55%)`],
    [0.9, 1.4, 0.55, `hsl(${hue} 45% 30%)`],
  ];
  for (const [x, y, radius, color] of circles) {
    context.fillStyle = color;
    context.beginPath();
    context.arc(
      x * width,
      y * height,
      radius * Math.max(width, height),
      0,
      2 * Math.PI,
    );
    context.fill();
  }
  context.fillStyle = 'rgb(0 0 0 / 15%)';
  for (let index = 0; index < 150_000; index += 1) {
    context.fillRect(Math.random() * width, Math.random() * height, 3, 3);
  }
  return canvas.toDataURL('image/jpeg', 0.8).split(',')[1];
}

async function createEntry(page, userId, {photos = [], ...fields}) {
  const attachments = {...fields.attachments};
  for (const photo of photos) {
    const attachment = await storeAttachment(userId, {
      kind: 'image',
      content: Buffer.from(await page.evaluate(drawLandscape, photo), 'base64'),
      width: photo.width,
      height: photo.height,
    });
    attachments[attachment.id] = attachment;
  }
  return createEntryRecord({...fields, attachments});
}

/** Opens the export page of a new member. A definition holds entry fields and the sizes of its `photos`. */
export async function openExportPage(page, definitions) {
  const member = await createMember();
  const journalEntries = [];
  for (const [index, definition] of definitions.entries()) {
    journalEntries.push(
      await createEntry(page, member.uid, {
        id: `entry${index + 1}`,
        ...definition,
      }),
    );
  }
  await writeRecords(member.uid, {journalEntries});
  await signInAt(page, member, '/journal/export');
}

export function selectOption(page, name) {
  return page.getByRole('radio', {name}).tap();
}

/** Resolves with the HTML of each volume of the finished export, which is what a phone converts. */
export async function readVolumeHtml(page) {
  await page.getByText('Anyone who has the file').waitFor();
  return page
    .locator('iframe[srcdoc]')
    .evaluateAll((frames) => frames.map(({srcdoc}) => srcdoc));
}

export async function convertToPdf(page, html) {
  const printPage = await page.context().newPage();
  await printPage.setContent(html);
  const bytes = await printPage.pdf({preferCSSPageSize: true});
  await printPage.close();
  return bytes;
}

/** Resolves with the PDF of a finished export of one volume. */
export async function printPdf(page) {
  const [html] = await readVolumeHtml(page);
  return convertToPdf(page, html);
}

/** Resolves with the Word file of each volume of the finished export. */
export async function downloadVolumes(page) {
  const button = page.getByRole('button', {name: /^Share or save/});
  const [volumeCount = 1] = (await button.textContent()).match(/\d+/) ?? [];
  const downloads = [];
  const addDownload = (download) => downloads.push(download);
  page.on('download', addDownload);
  await button.tap();
  while (downloads.length < volumeCount) {
    await page.waitForEvent('download');
  }
  page.off('download', addDownload);
  return Promise.all(
    downloads.map(async (download) => readFile(await download.path())),
  );
}

export async function downloadDocx(page) {
  const [bytes] = await downloadVolumes(page);
  return bytes;
}
