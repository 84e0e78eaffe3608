import {createArticleHtml} from '../../../logic/library/articleHtml';

test.each([
  [
    'keeps text markup',
    '<h2>Rest</h2><p>Be <em>still</em><br>now</p>',
    '<h2>Rest</h2><p>Be <em>still</em><br>now</p>',
  ],
  [
    'removes scripts and styles',
    '<script>run()</script><style>p{}</style>Text',
    'Text',
  ],
  [
    'removes other attributes',
    '<p style="color:red" onclick="run()">Text</p>',
    '<p>Text</p>',
  ],
  ['removes frames', '<iframe src="https://example.com"></iframe>Text', 'Text'],
  [
    'keeps an https link',
    '<a href="https://example.com/?a=1&amp;b=2">Text</a>',
    '<a href="https://example.com/?a=1&amp;b=2">Text</a>',
  ],
  [
    'removes an http image source',
    '<img src="http://example.com/a.png" alt="Tree">',
    '<img alt="Tree">',
  ],
  ['keeps escaped markup as text', '&lt;b&gt;', '&lt;b&gt;'],
  ['closes unclosed tags', '<p><b>Text', '<p><b>Text</b></p>'],
])('createArticleHtml %s', (_description, body, expectedHtml) => {
  expect(createArticleHtml(body)).toBe(expectedHtml);
});

test.each([
  'http://example.com',
  '//example.com',
  '/relative',
  'tel:123',
  'data:text/html,a',
  'scripture:unknown',
])('createArticleHtml removes href %s', (href) => {
  expect(createArticleHtml(`<a href="${href}">Text</a>`)).toBe('<a>Text</a>');
});
