import fc from 'fast-check';

import {
  getPlainText,
  parseHtml,
  sanitizeHtml,
} from '../../../logic/journal/richText';

const SUPPORTED_TAG_PATTERN = /<\/?(p|br|h2|blockquote|ul|ol|li|b|i)>/g;

const markupArbitrary = fc
  .array(
    fc.oneof(
      fc.string(),
      fc.constantFrom(
        ...[
          'p',
          'b',
          'i',
          'li',
          'ol',
          'ul',
          'h1',
          'blockquote',
          'script',
          'svg',
        ].flatMap((tag) => [`<${tag}>`, `</${tag}>`]),
        '<br>',
        '<img src=x onerror=run()>',
        '<p onclick="',
        '&lt;',
        '<!--',
        '\n',
      ),
    ),
    {maxLength: 30},
  )
  .map((parts) => parts.join(''));

test.each([
  '<h2>Title</h2><p>Plain <b>bold</b> <i>italic</i> <b><i>both</i></b></p>',
  '<ul><li>One</li><li></li></ul><ol><li>Two</li></ol>',
  '<blockquote><p>One</p><br><p>Two</p></blockquote><br><br><p>Three</p>',
  '<p>🙏🏽 祷告 صلاة &lt;&amp;&gt;</p>',
])('sanitizeHtml preserves %s', (html) => {
  expect(sanitizeHtml(html)).toBe(html);
});

test.each([
  ['a script', '<p>Amen</p><script>run()</script>'],
  ['an event handler', '<p onclick="run()">Amen</p>'],
  ['a remote image', '<p>Amen<img src="https://example.com/a.png"></p>'],
  ['a link', '<p><a href="https://example.com">Amen</a></p>'],
  ['styles', '<style>p{}</style><p><span style="color:red">Amen</span></p>'],
  ['a frame', '<iframe src="https://example.com">frame</iframe>Amen'],
  ['the native editor’s wrapper', '<html>\n<p>Amen</p>\n</html>'],
])('sanitizeHtml removes %s', (_description, html) => {
  expect(sanitizeHtml(html)).toBe('<p>Amen</p>');
});

test('an editor without text sanitizes to an empty string', () => {
  expect(sanitizeHtml('<html><br></html>')).toBe('');
});

test('sanitized HTML contains only supported tags without attributes', () => {
  fc.assert(
    fc.property(markupArbitrary, (html) => {
      expect(sanitizeHtml(html).replace(SUPPORTED_TAG_PATTERN, '')).not.toMatch(
        /[<>]/,
      );
    }),
    {seed: 1, numRuns: 500},
  );
});

test('sanitizeHtml is idempotent', () => {
  fc.assert(
    fc.property(markupArbitrary.map(sanitizeHtml), (html) => {
      expect(sanitizeHtml(html)).toBe(html);
    }),
    {seed: 1, numRuns: 500},
  );
});

test('a paragraph inside a list item is one block', () => {
  expect(parseHtml('<ol><li><p><strong>One</strong></p></li></ol>')).toEqual([
    {
      type: 'numberedItem',
      runs: [{text: 'One', isBold: true, isItalic: false}],
    },
  ]);
});

test('getPlainText decodes entities and separates lines', () => {
  expect(getPlainText('<p>&#128591; &amp;<br>two</p><div>three</div>')).toBe(
    '🙏 &\ntwo\nthree',
  );
});
