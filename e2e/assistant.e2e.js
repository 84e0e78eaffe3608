import {
  createNumberedExchanges,
  SAMPLE_EXCHANGE,
} from '../dev/seed/assistant.mjs';
import {createEntryRecord} from '../dev/seed/journalRecords.mjs';
import {adminFirestore, expect, goOffline, test} from './support';
import {tapButton} from './support/account';
import {
  ASK_URL_PATTERN,
  getQuestionInput,
  openAssistant,
  refuseNextQuestion,
  sendQuestion,
  submitQuestion,
} from './support/assistant';
import {getBodyInput} from './support/journal';
import {getVerse} from './support/scripture';

test('acceptance 9: after 10 uses on Personal, the input is disabled and shows the reset time', async ({
  page,
}) => {
  await openAssistant(page, {used: 9, path: '/more'});
  await page.getByRole('button', {name: 'Assistant'}).tap();

  await sendQuestion(page, 'Who was Ruth?');

  await expect(page.getByText('0 of 10 left today')).toBeVisible();
  await expect(getQuestionInput(page)).toBeDisabled();
  await expect(page.getByText(/reset at 12:00\sAM/)).toBeVisible();
});

test('a first question about a selected verse needs consent, then carries its text', async ({
  page,
}) => {
  await openAssistant(page, {
    user: {assistantConsent: null},
    path: '/bible?osis=John.11',
  });
  await getVerse(page, 'Jesus wept.').tap();
  await tapButton(page, 'Ask');
  await tapButton(page, 'Send');

  const {passages} = await submitQuestion(page, 'Agree and send');

  expect(passages).toEqual([{label: 'John 11:35', text: '35 Jesus wept.'}]);
  await expect(page.getByTestId('assistant.citation')).toContainText(
    'Jesus wept.',
  );
});

test('references that do not exist are marked', async ({page}) => {
  await openAssistant(page, {
    exchanges: [
      {text: 'Where?', replyText: 'John 22:1, Psalm 151:3 and Hezekiah 3:1.'},
    ],
  });

  await expect(page.getByTestId('assistant.missingCitation')).toContainText([
    'John 22:1 is not in this Bible. John has 21 chapters.',
    'Psalm 151:3 is not in this Bible.',
    'Hezekiah 3:1 is not in this Bible.',
  ]);
});

test('a failed question stays in the input, and its retry has the same requestId', async ({
  page,
}) => {
  await openAssistant(page);
  await refuseNextQuestion(page, 'model-timeout');
  const firstRequest = await sendQuestion(page, 'Who was Ruth?');
  await page.getByText('took too long').waitFor();
  await expect(getQuestionInput(page)).toHaveValue('Who was Ruth?');

  expect(await submitQuestion(page, 'Try again')).toEqual(firstRequest);
  await expect(page.getByText('9 of 10 left today')).toBeVisible();
});

test('a reply whose response is lost still arrives', async ({page}) => {
  await openAssistant(page);
  await page.route(ASK_URL_PATTERN, async (route) => {
    await route.fetch();
    await route.abort();
  });

  await sendQuestion(page, 'Who was Ruth?');

  await expect(page.getByText('9 of 10 left today')).toBeVisible();
  await expect(page.getByTestId('assistant.reply')).toContainText('stand-in');
  await expect(getQuestionInput(page)).toHaveValue('');
});

test.describe('from a journal entry', () => {
  test.beforeEach(async ({page}) => {
    await openAssistant(page, {
      records: {journalEntries: [createEntryRecord({text: 'A slow walk.'})]},
      path: '/journal/edit?entryId=entry1',
    });
    await tapButton(page, 'Reflect with the assistant');
  });

  test('the entry is sent with one question only', async ({page}) => {
    const firstRequest = await submitQuestion(page);
    await page.getByText('9 of 10 left today').waitFor();
    const secondRequest = await sendQuestion(page, 'Say more.');

    expect(firstRequest.entry).toEqual({id: 'entry1', text: 'A slow walk.'});
    expect(secondRequest.entry).toBeUndefined();
  });

  test('the reply is inserted into the open entry', async ({page}) => {
    await submitQuestion(page);
    await tapButton(page, 'Insert into journal');
    await page.getByText('Add to “A slow walk.”').tap();
    await page.getByTestId('snackbar.action').tap();

    await expect(getBodyInput(page)).toContainText(
      /A slow walk.*From the assistant.*stand-in/,
    );
  });
});

test('a reply returns to the prayer editor that asked for it', async ({
  page,
}) => {
  await openAssistant(page, {path: '/prayer/edit'});
  await page.getByTestId('prayerEditor.title').fill('Surgery');
  await page.getByTestId('prayerEditor.details').fill('On Monday');
  await page.getByTestId('prayerEditor.forWhom').fill('Aunt R.');
  await tapButton(page, 'Help me find the words');
  expect(await submitQuestion(page)).toMatchObject({
    mode: 'prayer',
    text: 'Surgery\n\nOn Monday',
  });

  await tapButton(page, 'Save as prayer');

  await expect(page.getByTestId('prayerEditor.details')).toHaveValue(
    /^On Monday\n\nThis reply/,
  );
  await expect(page.getByTestId('prayerEditor.forWhom')).toHaveValue('Aunt R.');
});

test('Save as prayer adds a request', async ({page}) => {
  await openAssistant(page, {exchanges: [SAMPLE_EXCHANGE]});

  await tapButton(page, 'Save as prayer');
  await page.getByTestId('prayerEditor.saveButton').tap();
  await page.getByTestId('snackbar').waitFor();
  await page.goto('/pray');

  await expect(page.getByText(SAMPLE_EXCHANGE.text)).toBeVisible();
});

test("a reported reply reaches the operator's queue", async ({page}) => {
  const {uid} = await openAssistant(page, {exchanges: [SAMPLE_EXCHANGE]});

  await tapButton(page, 'Report this reply');
  await page.getByRole('radio', {name: 'Something else'}).tap();
  await tapButton(page, 'Send report');
  await page.getByTestId('snackbar').waitFor();

  const {docs} = await adminFirestore
    .collection('reports')
    .where('reporterId', '==', uid)
    .get();
  expect(docs.map((snapshot) => snapshot.data())).toMatchObject([
    {queue: 'operator', content: {text: SAMPLE_EXCHANGE.replyText}},
  ]);
});

test.describe('with a long history', () => {
  test.beforeEach(async ({page}) => {
    await openAssistant(page, {exchanges: createNumberedExchanges(12)});
    await expect(page.getByText('Question 12')).toBeInViewport();
  });

  test('a new reply scrolls into view', async ({page}) => {
    await sendQuestion(page, 'Who was Ruth?');

    await expect(page.getByText('comes from a stand-in')).toBeInViewport();
  });

  test('earlier questions load on request', async ({page}) => {
    await tapButton(page, 'Show earlier questions');
    await page.getByText('Show earlier questions').waitFor({state: 'hidden'});
    await page.getByTestId('assistant.list').hover();
    await page.mouse.wheel(0, -10_000);

    await expect(page.getByText('Question 1', {exact: true})).toBeVisible();
  });

  test('clearing returns to the suggestions', async ({page}) => {
    await tapButton(page, 'Assistant options');
    await page.getByText('Clear conversation').tap();
    await tapButton(page, 'Clear');

    await expect(page.getByText('What are you wondering?')).toBeVisible();
  });
});

test('offline, a message about abuse points to human help', async ({page}) => {
  await openAssistant(page);
  await page.getByText('What are you wondering?').waitFor();
  await goOffline(page);
  await page.reload();
  await page.getByText('You’re offline').last().waitFor();

  await getQuestionInput(page).fill('My husband hits me');
  await page.getByTestId('assistant.helpPrompt').tap();

  await expect(page.getByText('Call 1-800-799-7233')).toBeVisible();
});
