import {DISCIPLINES} from '@streamside/functions/domain/disciplines';

import {translate} from '../../logic/localization/translate';
import {STATEMENTS} from '../../logic/snapshot/statements';

function readTheme(discipline) {
  return require(`../../content/themes/${discipline}.json`);
}

test('there are four statements per discipline, in the order of DISCIPLINES', () => {
  expect(STATEMENTS.map(({discipline}) => discipline)).toEqual(
    DISCIPLINES.flatMap((discipline) => Array(4).fill(discipline)),
  );
});

test('each of the 24 statements has its own text', () => {
  expect(new Set(STATEMENTS.map(({textKey}) => translate(textKey))).size).toBe(
    24,
  );
});

describe.each(DISCIPLINES)('the %s Theme', (discipline) => {
  const theme = readTheme(discipline);

  test('has every field, with a habitName of at most 60 characters', () => {
    expect(theme).toEqual({
      discipline,
      name: expect.stringMatching(/\S/),
      verseRef: expect.stringMatching(/\S/),
      verseText: expect.stringMatching(/\S/),
      summary: expect.stringMatching(/\S/),
      habitName: expect.stringMatching(/^.{1,60}$/),
    });
  });
});
