import {DISCIPLINES} from '@streamside/functions/domain/disciplines';

import {formatReference} from '../../logic/scripture/osis';
import {countWords, readCollection, stripTags} from '../support/starterContent';

const NON_BLANK_TEXT = expect.stringMatching(/\S/);
const ARTICLE_TAG_PATTERN = /<\/?(?:p|h2|ul|ol|li|blockquote|em|strong)>/g;

test.each([
  ['devotionals', 10],
  ['challenges', 2],
  ['libraryItems', 3],
])('%s has %i items per discipline', (collection, expectedCount) => {
  const disciplines = readCollection(collection).map(
    ({discipline}) => discipline,
  );
  const expectedDisciplines = DISCIPLINES.flatMap((discipline) =>
    Array(expectedCount).fill(discipline),
  );

  expect(disciplines.sort()).toEqual(expectedDisciplines.sort());
});

describe('devotionals', () => {
  const devotionals = readCollection('devotionals');

  test('cycle through the disciplines in ID order', () => {
    const disciplines = devotionals.map(({discipline}) => discipline);

    expect(disciplines.slice(DISCIPLINES.length)).toEqual(
      disciplines.slice(0, -DISCIPLINES.length),
    );
  });

  test.each(['title', 'passageOsis', 'reflection'])(
    'each have a unique %s',
    (field) => {
      const values = new Set(devotionals.map((item) => item[field]));

      expect(values.size).toBe(devotionals.length);
    },
  );

  describe.each(devotionals)('$id', (devotional) => {
    test('has the devotional format', () => {
      expect(devotional).toEqual({
        id: expect.stringMatching(/^\d\d-[a-z-]+$/),
        title: expect.stringMatching(/^.{1,29}$/),
        discipline: NON_BLANK_TEXT,
        passageRef: formatReference(devotional.passageOsis),
        passageOsis: NON_BLANK_TEXT,
        body: NON_BLANK_TEXT,
        reflection: expect.stringMatching(/^[^?]+\?$/),
        date: null,
      });
    });

    test('has a body of 180 to 260 words', () => {
      const wordCount = countWords(devotional.body);

      expect(wordCount).toBeGreaterThanOrEqual(180);
      expect(wordCount).toBeLessThanOrEqual(260);
    });
  });
});

describe.each(readCollection('challenges'))('challenge $id', (challenge) => {
  test('has the challenge format', () => {
    expect(challenge).toEqual({
      id: NON_BLANK_TEXT,
      title: NON_BLANK_TEXT,
      discipline: NON_BLANK_TEXT,
      summary: NON_BLANK_TEXT,
      durationDays: challenge.tasks.length,
      tasks: challenge.tasks.map(() => expect.stringMatching(/^.{1,109}$/)),
      caution: challenge.discipline === 'fasting' ? NON_BLANK_TEXT : undefined,
    });
  });

  test('lasts 5 to 21 days', () => {
    expect(challenge.durationDays).toBeGreaterThanOrEqual(5);
    expect(challenge.durationDays).toBeLessThanOrEqual(21);
  });
});

describe.each(readCollection('libraryItems'))('article $id', (article) => {
  test('has the article format', () => {
    expect(article).toEqual({
      id: NON_BLANK_TEXT,
      title: NON_BLANK_TEXT,
      discipline: NON_BLANK_TEXT,
      type: 'article',
      summary: NON_BLANK_TEXT,
      url: null,
      body: NON_BLANK_TEXT,
    });
  });

  test('has a body of 350 to 550 words', () => {
    const wordCount = countWords(stripTags(article.body));

    expect(wordCount).toBeGreaterThanOrEqual(350);
    expect(wordCount).toBeLessThanOrEqual(550);
  });

  test('uses only the allowed HTML tags', () => {
    expect(article.body.replace(ARTICLE_TAG_PATTERN, '')).not.toMatch(/[<>]/);
  });
});
