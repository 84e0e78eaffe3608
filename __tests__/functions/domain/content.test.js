import {
  DRAFT_SCHEMAS,
  PUBLISH_SCHEMAS,
} from '../../../functions/domain/content';
import {parsePassage} from '../../../functions/domain/passageReference';

const VIDEO = {
  discipline: 'prayer',
  type: 'video',
  title: 'Learning to pray',
  summary: 'A short talk.',
  url: 'https://example.com/talk.mp4',
  body: '',
};
const CHALLENGE = {
  discipline: 'serving',
  title: 'Quiet service',
  summary: 'Two small acts.',
  caution: '',
  tasks: ['Write a note', 'Share a meal'],
};

function listInvalidPaths(schema, fields) {
  return (
    schema.safeParse(fields).error?.issues.map(({path}) => path.join('.')) ?? []
  );
}

test.each([
  ['Psalm 1:1–3', 'Ps.1.1-Ps.1.3', 'Psalm 1:1–3'],
  [' jn 3:16-18. ', 'John.3.16-John.3.18', 'John 3:16–18'],
  ['(ps\u00a023)', 'Ps.23', 'Psalm 23'],
  ['“John 3:16 (KJV)”', 'John.3.16', 'John 3:16'],
  ['Jude 3', 'Jude.1.3', 'Jude 3'],
])('parsePassage accepts %j', (text, osis, label) => {
  expect(parsePassage(text)).toEqual({osis, label});
});

test.each([
  '',
  'John',
  'Hezekiah 3:1',
  'John 22:1',
  'Psalm 1:1-7',
  'Psalm 151',
  'John 3:18-16',
  'John 3:16; Mark 1:1',
  'John 3:16 is short',
])('parsePassage returns null for %j', (text) => {
  expect(parsePassage(text)).toBeNull();
});

test.each([
  '',
  'http://example.com/talk',
  'example.com/talk',
  'https:example.com',
  'https://talk',
  'https://example.com/a talk',
])('a video with url %j cannot be published', (url) => {
  expect(
    listInvalidPaths(PUBLISH_SCHEMAS.libraryItems, {...VIDEO, url}),
  ).toEqual(['url']);
});

test('an article needs a body or a url', () => {
  const article = {...VIDEO, type: 'article', url: ''};

  expect(listInvalidPaths(PUBLISH_SCHEMAS.libraryItems, article)).toEqual([
    'body',
  ]);
});

test('durationDays is the number of tasks, whatever the client sends', () => {
  const challenge = PUBLISH_SCHEMAS.challenges.parse({
    ...CHALLENGE,
    durationDays: 7,
  });

  expect(challenge.durationDays).toBe(2);
});

test('a day without a task can be drafted but not published', () => {
  const fields = {...CHALLENGE, tasks: ['Write a note', ' ']};

  expect(listInvalidPaths(DRAFT_SCHEMAS.challenges, fields)).toEqual([]);
  expect(listInvalidPaths(PUBLISH_SCHEMAS.challenges, fields)).toEqual([
    'tasks.1',
  ]);
});
