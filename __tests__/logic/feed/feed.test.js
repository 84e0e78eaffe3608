import {getPostExcerpt} from '../../../logic/feed/excerpt';
import {findUrls} from '../../../logic/feed/links';
import {
  buildPostChanges,
  getPostValues,
  POST_SCHEMAS,
} from '../../../logic/feed/postForm';
import {
  listVisibleContent,
  summarizeResponses,
} from '../../../logic/feed/visibility';

function parseValues(kind, values) {
  return POST_SCHEMAS[kind].safeParse({
    ...getPostValues(),
    title: 'Guide',
    ...values,
  });
}

describe('the form', () => {
  test.each([
    [{url: ' example.com/Study '}, {url: 'https://example.com/Study'}],
    [{url: 'Http://example.com'}, {url: 'http://example.com'}],
    [{passage: 'jn 15:1-17'}, {osis: 'John.15.1-John.15.17'}],
  ])('stores %j as %j', (values, expectedFields) => {
    expect(parseValues('resource', values).data).toMatchObject(expectedFields);
  });

  test.each([
    ['postEmpty', 'post', {body: ' \n'}],
    ['tooManyAttachments', 'post', {attachments: Array(11).fill({})}],
    ['resourceEmpty', 'resource', {body: 'A note'}],
    ['titleRequired', 'resource', {title: ' ', url: 'example.com'}],
    ['urlInvalid', 'resource', {url: 'my notes'}],
    ['urlInvalid', 'resource', {url: 'ftp://example.com'}],
    ['urlInvalid', 'resource', {url: 'https://example.com@example.org'}],
    ['passageInvalid', 'resource', {passage: 'John 99'}],
  ])('reports %s for a %s with %j', (key, kind, values) => {
    expect(parseValues(kind, values).error.issues).toMatchObject([
      {message: `feed.errors.${key}`},
    ]);
  });

  test('saves only changed fields', () => {
    const post = {body: 'Old', attachments: [{id: 'a'}]};

    expect(
      buildPostChanges(post, {body: 'New', attachments: [{id: 'a'}]}),
    ).toEqual({body: 'New'});
  });
});

test.each([
  ['See https://example.com/a.', 'https://example.com/a'],
  ['(www.example.com)', 'https://www.example.com'],
  ['See https://example.com/John_(book).', 'https://example.com/John_(book)'],
])('the link in %j is %s', (text, url) => {
  expect(findUrls(text)).toMatchObject([{url}]);
});

test.each([
  ['short text', 'Amen', 'Amen'],
  ['many lines', 'a\n'.repeat(20), `${'a\n'.repeat(7)}a …`],
  ['a split word', `${'a'.repeat(395)} example.com`, `${'a'.repeat(395)} …`],
])('the excerpt of %s', (_name, text, expectedExcerpt) => {
  expect(getPostExcerpt(text)).toBe(expectedExcerpt);
});

describe('a hidden person', () => {
  const hiddenUserIds = new Set(['hidden']);

  test.each([
    ['member', []],
    ['cohost', [{authorId: 'hidden', isHidden: true}]],
    ['host', [{authorId: 'hidden', isHidden: true}]],
  ])('is listed for role %s as %j', (role, expectedItems) => {
    expect(
      listVisibleContent([{authorId: 'hidden'}], {role, hiddenUserIds}),
    ).toEqual(expectedItems);
  });

  test('is not counted', () => {
    const post = {
      reactorIds: ['hidden', 'other'],
      commenterIds: ['hidden', 'other', 'other'],
    };

    expect(
      summarizeResponses({
        post,
        userId: 'own',
        hasReacted: true,
        hiddenUserIds,
      }),
    ).toEqual({reactorIds: ['own', 'other'], commentCount: 2});
  });
});
