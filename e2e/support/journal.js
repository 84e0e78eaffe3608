import {adminFirestore} from '../../dev/seed/admin.mjs';
import {tapButton} from './account';
import {NOW, openToday} from './habits';
import {signIn} from './signIn';

export function tapJournalTab(page) {
  return page.getByRole('tab', {name: 'Journal'}).tap();
}

/** Creates a member and opens the timeline. `options` are those of `openToday`. */
export async function openJournal(openDevice, options) {
  const account = await openToday(openDevice, options);
  await tapJournalTab(account.page);
  return account;
}

export async function openSecondJournal(openDevice, member, now = NOW) {
  const page = await openDevice({now});
  await signIn(page, member);
  await tapJournalTab(page);
  return page;
}

export function getBodyInput(page) {
  return page
    .getByTestId('journalEditor.body')
    .locator('[contenteditable=true]');
}

export async function openEntry(page, entryId = 'entry1') {
  await page
    .getByTestId(`journal.entry.${entryId}.openButton`)
    .tap({position: {x: 24, y: 24}});
  await getBodyInput(page).filter({hasText: /./}).waitFor();
}

export async function focusBody(page) {
  await getBodyInput(page).focus();
  // The web editor sets its initial content from a 0 ms timer, which simulated input can precede.
  await page.evaluate(() => new Promise((resolve) => setTimeout(resolve)));
}

/** Types `text` at the end of the open entry. */
export async function typeInBody(page, text, options) {
  await focusBody(page);
  await page.keyboard.press('Control+End');
  await page.keyboard.type(text, options);
}

export async function pasteInBody(page, html) {
  await getBodyInput(page).evaluate((element, pastedHtml) => {
    const clipboardData = new window.DataTransfer();
    clipboardData.setData('text/html', pastedHtml);
    element.dispatchEvent(
      new window.ClipboardEvent('paste', {clipboardData, bubbles: true}),
    );
  }, html);
}

export async function tapInsertAction(page, name) {
  await tapButton(page, 'Add to this entry');
  await tapButton(page.getByTestId('journalEditor.insertMenu'), name);
}

/** Attaches the image `file` through the system picker. */
export async function attachPhoto(
  page,
  file = '__tests__/fixtures/media/located.jpg',
) {
  const fileChooser = page.waitForEvent('filechooser');
  await tapInsertAction(page, 'Photos');
  await (await fileChooser).setFiles(file);
  await page.getByTestId('attachments').waitFor();
}

export async function readServerEntries(member) {
  const {docs} = await adminFirestore
    .collection(`users/${member.uid}/journalEntries`)
    .get();
  return docs.map((snapshot) => snapshot.data());
}
