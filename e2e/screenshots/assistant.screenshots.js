import {SAMPLE_EXCHANGE} from '../../dev/seed/assistant.mjs';
import {createEntryRecord} from '../../dev/seed/journalRecords.mjs';
import {createFeatureCapture, goOffline, test} from '../support';
import {tapButton} from '../support/account';
import {
  ASK_URL_PATTERN,
  getQuestionInput,
  openAssistant,
  refuseNextQuestion,
  sendQuestion,
} from '../support/assistant';
import {UNBROKEN_NAME} from '../support/habits';
import {getVerse} from '../support/scripture';

const captureWhenVisible = createFeatureCapture('assistant');

test('thread and limit', async ({page}) => {
  await openAssistant(page, {used: 9, exchanges: [SAMPLE_EXCHANGE]});
  await captureWhenVisible(page, 'I am the vine', 'thread');
  await sendQuestion(page, 'What about John 22:1 and Psalm 117:2-5?');
  await captureWhenVisible(page, 'reset at', 'limit');
  await page
    .getByTestId('assistant.citation')
    .filter({hasText: 'Psalm 117'})
    .tap();
  await getVerse(page, 'all you nations').tap();
  await captureWhenVisible(page, 'Bible app', 'verse-actions');
});

test('first use', async ({page}) => {
  await openAssistant(page, {user: {assistantConsent: null}});
  await captureWhenVisible(page, 'Try asking', 'empty');
  await page.getByText('Why do Christians fast?').tap();
  await tapButton(page, 'Send');
  await captureWhenVisible(page, 'Agree and send', 'consent');
  await refuseNextQuestion(page, 'model-busy');
  await tapButton(page, 'Agree and send');
  await captureWhenVisible(page, 'is busy', 'failed');
  await page.route(ASK_URL_PATTERN, () => {});
  await sendQuestion(page, 'Some days I don’t want to be here anymore.');
  await captureWhenVisible(page, 'Writing a reply', 'waiting-help');
});

test('journal guidance', async ({page}) => {
  await openAssistant(page, {
    records: {journalEntries: [createEntryRecord({title: 'An early walk'})]},
  });
  await page.getByRole('radio', {name: 'Journal guidance'}).tap();
  await tapButton(page, 'Choose a journal entry');
  await captureWhenVisible(page, 'An early walk', 'entry-picker');
  await page.getByText('An early walk').tap();
  await captureWhenVisible(page, 'this question only', 'entry');
  await tapButton(page, 'Send');
  await tapButton(page, 'Insert into journal');
  await captureWhenVisible(page, 'Start a new entry', 'insert');
  await page.getByText('Start a new entry').tap();
  await page.getByTestId('snackbar.action').tap();
  await captureWhenVisible(page, 'Reflect with the assistant', 'inserted');
  await page.goto('/prayer/edit');
  await captureWhenVisible(page, 'Help me find the words', 'prayer-editor');
});

test('an entry with a long title', async ({page}) => {
  const entry = createEntryRecord({title: UNBROKEN_NAME.repeat(2)});
  await openAssistant(page, {
    path: `/assistant?entryId=${entry.id}`,
    records: {journalEntries: [entry]},
  });
  await captureWhenVisible(page, 'this question only', 'long-name-entry');
  await tapButton(page, 'Assistant options');
  await captureWhenVisible(page, 'Talk to a person now', 'menu');
});

test('unavailable and offline', async ({page}) => {
  await page.route('**/getAssistantStatus', (route) =>
    route.fulfill({json: {result: {isAvailable: false}}}),
  );
  await openAssistant(page);
  await captureWhenVisible(page, 'isn’t available', 'unavailable');
  await goOffline(page);
  await page.reload();
  await getQuestionInput(page).fill('I don’t feel safe at home');
  await captureWhenVisible(page, 'Talk to a person now', 'offline-help');
  await page.getByTestId('assistant.helpPrompt').tap();
  await captureWhenVisible(page, 'Call 988', 'helplines');
});
