import {renderBookHtml} from '../../../logic/journalExport/bookHtml';
import {LIGHT_COLORS} from '../../../styles/colors';
import {ACTIVE_HTML, buildTestBook, UNICODE_TEXT} from '../../support/book';

const FONTS = {regular: 'REGULAR', italic: 'ITALIC', semiBold: 'SEMIBOLD'};

function renderHtml(book) {
  return renderBookHtml({book, fonts: FONTS, colors: LIGHT_COLORS});
}

test('a script, an event handler and a remote image are removed', () => {
  const html = renderHtml(buildTestBook({bodyHtml: ACTIVE_HTML}));

  expect(html).toContain('<div class="text"><p>Kept</p></div>');
  expect(html).not.toMatch(/alert|example\.invalid/);
});

test.each(['title', 'promptText'])('%s is escaped', (field) => {
  expect(renderHtml(buildTestBook({[field]: UNICODE_TEXT}))).toContain(
    '>🙏🏽 祷告 صلاة &lt;&amp;&gt;<',
  );
});

test('author is escaped', () => {
  const book = {...buildTestBook({}, {}), author: '<b>Ana'};

  expect(renderHtml(book)).toContain('&lt;b&gt;Ana');
});

test('the fonts precede all user data, which logcat then truncates', () => {
  const [prefix] = renderHtml(buildTestBook({}, {})).split(FONTS.regular);

  expect(prefix).not.toMatch(/Ana|2027|slower/);
});
