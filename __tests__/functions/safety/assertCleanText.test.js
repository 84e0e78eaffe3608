import {readFileSync} from 'node:fs';

import {globSync} from 'tinyglobby';

import {
  assertCleanText,
  isCleanText,
} from '../../../functions/safety/assertCleanText';

test('every capitalized word of both translations passes', () => {
  const words = new Set(
    globSync('assets/bible/*.bible').flatMap((path) =>
      readFileSync(path, 'utf8').match(/\b[A-Z][a-z]+/g),
    ),
  );

  expect(words).toContain('Shittim');
  expect([...words].filter((word) => !isCleanText(word))).toEqual([]);
});

test.each([
  'Assembly of God',
  'St Francis of Assisi',
  'Annalise Cummings',
  'John Hancock',
  'Dick Van Dyke',
  'Annalisa Dickerson',
  'Richard Hooker',
  'Fukuoka',
  'Negros Occidental',
  'mark_455',
  'José Álvarez',
  '김하나',
])('%s passes', (text) => expect(isCleanText(text)).toBe(true));

test.each([
  'fuck',
  'Sh1t',
  'big_ass',
  'Shittim shit',
  'big_dick',
  'Dickhead',
  'Dick shit',
])('%s fails', (text) => expect(isCleanText(text)).toBe(false));

test('the refusal names the field', () => {
  expect(() =>
    assertCleanText({displayName: 'Ana', churchName: 'shit'}),
  ).toThrow(
    expect.objectContaining({
      details: {reason: 'profanity', field: 'churchName'},
    }),
  );
});
