import {createTestId} from '../../../dev/seed/groups.mjs';
import {askAssistant} from '../../../functions/assistant/askAssistant';
import {setAssistantConsent} from '../../../functions/assistant/consent';
import {getAssistantStatus} from '../../../functions/assistant/getAssistantStatus';
import {
  clearAssistantHistory,
  readHistory,
} from '../../../functions/assistant/messages';
import {
  getUsageReference,
  RESERVATION_DURATION_MS,
} from '../../../functions/assistant/usage';
import {assistantReplyKind} from '../../../functions/reports/kinds/assistantReplyKind';
import {createIsolatedFirestore} from '../../support/isolatedFirestore';

const firestore = createIsolatedFirestore();
const NOW = Date.parse('2027-01-22T13:12:00Z');

async function createContext(usage) {
  const context = {
    firestore,
    userId: createTestId(),
    now: NOW,
    modelClient: {
      providerName: 'Example',
      completeChat: jest.fn(async () => 'A reply'),
    },
  };
  await firestore.doc(`users/${context.userId}`).set({
    displayName: 'Zipporah',
    timeZone: 'America/Chicago',
    assistantConsent: {providerName: 'Example'},
  });
  if (usage) {
    await getUsageReference(context).set({date: '2027-01-22', ...usage});
  }
  return context;
}

function sendQuestion(context, input) {
  return askAssistant({
    ...context,
    input: {
      requestId: 'request1',
      mode: 'question',
      text: 'A question',
      passages: [],
      ...input,
    },
  });
}

async function readRemainingCount(context) {
  return (await getAssistantStatus(context)).remainingCount;
}

test('stores the question and its reply', async () => {
  const context = await createContext();

  await sendQuestion(context);

  expect(await readHistory(context)).toMatchObject([
    {role: 'user', text: 'A question'},
    {role: 'model', text: 'A reply'},
  ]);
});

test('the modes share one allowance', async () => {
  const context = await createContext();

  for (const mode of ['question', 'journal', 'prayer']) {
    await sendQuestion(context, {mode, requestId: `1${mode}`});
  }

  expect(await readRemainingCount(context)).toBe(7);
});

test('a used allowance is refused with the next local midnight', async () => {
  const context = await createContext({used: 10});

  await expect(sendQuestion(context)).rejects.toMatchObject({
    details: {
      reason: 'limit-reached',
      resetsAt: Date.parse('2027-01-23T06:00:00Z'),
    },
  });
});

test('simultaneous requests cannot exceed the allowance', async () => {
  const context = await createContext({used: 8});

  await Promise.allSettled(
    [...'abcde'].map((requestId) => sendQuestion(context, {requestId})),
  );

  expect(context.modelClient.completeChat).toHaveBeenCalledTimes(2);
});

test.each([
  ['a failed', () => Promise.reject(new Error('request failed'))],
  ['an empty', async () => ' '],
  ['a reasoning-only', async () => '<think>Unfinished'],
])('%s reply leaves the last use for a retry', async (_name, completeChat) => {
  const context = await createContext({used: 9});
  context.modelClient.completeChat.mockImplementationOnce(completeChat);

  await expect(sendQuestion(context)).rejects.toThrow();

  expect(await sendQuestion(context)).toMatchObject({text: 'A reply'});
});

test('a repeated requestId is charged once', async () => {
  const context = await createContext();
  await sendQuestion(context);

  expect(await sendQuestion(context)).toMatchObject({
    text: 'A reply',
    status: {remainingCount: 9},
  });
});

describe('with an unfinished reservation', () => {
  const expiresAt = NOW + RESERVATION_DURATION_MS;
  const usage = {used: 9, reservations: {request1: expiresAt}};

  test('its requestId is refused', async () => {
    await expect(
      sendQuestion(await createContext(usage)),
    ).rejects.toMatchObject({
      details: {reason: 'in-progress'},
    });
  });

  test('its use is available once it expires', async () => {
    const context = await createContext(usage);

    expect(await sendQuestion({...context, now: expiresAt})).toMatchObject({
      text: 'A reply',
    });
  });
});

test.each([null, 'Another provider'])(
  'consent to %j sends nothing to the model',
  async (providerName) => {
    const context = await createContext();
    await setAssistantConsent({...context, input: {providerName}});

    await expect(sendQuestion(context)).rejects.toMatchObject({
      details: {reason: 'consent-required'},
    });
    expect(context.modelClient.completeChat).not.toHaveBeenCalled();
  },
);

test('an unconfigured model is refused', async () => {
  const context = {...(await createContext()), modelClient: null};

  await expect(sendQuestion(context)).rejects.toMatchObject({
    details: {reason: 'not-configured'},
  });
});

test('the prompt has no name, email, time zone or user ID', async () => {
  const context = await createContext();

  await sendQuestion({...context, claims: {email: 'z@example.com'}});

  expect(
    JSON.stringify(context.modelClient.completeChat.mock.calls),
  ).not.toMatch(new RegExp(`Zipporah|example.com|Chicago|${context.userId}`));
});

test('a journal entry reaches the model in its own request only', async () => {
  const context = await createContext();

  await sendQuestion(context, {
    mode: 'journal',
    entry: {id: 'entry1', text: 'Private words'},
  });
  await sendQuestion(context, {mode: 'journal', requestId: 'request2'});

  const prompts = context.modelClient.completeChat.mock.calls;
  expect(
    prompts.map((prompt) => JSON.stringify(prompt).includes('Private words')),
  ).toEqual([true, false]);
});

test('clearing erases the history without restoring the allowance', async () => {
  const context = await createContext();
  await sendQuestion(context);

  await clearAssistantHistory(context);

  expect(await readHistory(context)).toEqual([]);
  expect(await readRemainingCount(context)).toBe(9);
});

test("a member cannot report another member's reply", async () => {
  await sendQuestion(await createContext());

  expect(
    await assistantReplyKind.readTarget({
      firestore,
      userId: 'other',
      target: {requestId: 'request1'},
    }),
  ).toBeNull();
});
