import {cleanReply} from '../../../functions/assistant/cleanReply';
import {
  buildPrompt,
  MAX_HISTORY_LENGTH,
} from '../../../functions/assistant/prompt';

const INPUT = {mode: 'question', text: 'Why?', passages: []};

function createExchange(text, entryId = null) {
  return ['user', 'model'].map((role) => ({role, text, entryId}));
}

test('passages precede the question', () => {
  const passages = [{label: 'John 11:35', text: '35 Jesus wept.'}];

  const prompt = buildPrompt({input: {...INPUT, passages}, history: []});

  expect(prompt.at(-1).content).toMatch(/Jesus wept.*Why\?$/s);
});

test('a passage without text is marked as not found', () => {
  const passages = [{label: 'John 22:1', text: ''}];

  const prompt = buildPrompt({input: {...INPUT, passages}, history: []});

  expect(prompt.at(-1).content).toContain('John 22:1\nNot found');
});

test('history over the limit loses its oldest exchange', () => {
  const history = [
    ...createExchange('a'.repeat(MAX_HISTORY_LENGTH / 2)),
    ...createExchange('Recent'),
  ];

  expect(buildPrompt({input: INPUT, history}).slice(1, -1)).toEqual([
    {role: 'user', content: 'Recent'},
    {role: 'assistant', content: 'Recent'},
  ]);
});

test.each([
  ['journal', 2],
  ['question', 0],
])('mode %s gets %i messages about an entry', (mode, expectedCount) => {
  const history = createExchange('About the entry', 'entry1');

  expect(
    buildPrompt({input: {...INPUT, mode}, history}).slice(1, -1),
  ).toHaveLength(expectedCount);
});

test.each([
  ['<think>a\nb</think>\nPeace', 'Peace'],
  ['reasoning</think>Peace', 'Peace'],
  ['## Hope\n- Read **John 3:16** _slowly_', 'Hope\n• Read John 3:16 slowly'],
])('cleanReply(%j) is %j', (content, expected) => {
  expect(cleanReply(content)).toBe(expected);
});
