import {renderBookDocx} from '../../../logic/journalExport/bookDocx';
import {LIGHT_COLORS} from '../../../styles/colors';
import {ACTIVE_HTML, buildTestBook, UNICODE_TEXT} from '../../support/book';
import {readDocx} from '../../support/docx';

const DATE_LINE = 'Thursday · January 21, 2027';

async function renderDocx(...definitions) {
  const base64 = await renderBookDocx({
    book: buildTestBook(...definitions),
    colors: LIGHT_COLORS,
  });
  return readDocx(Buffer.from(base64, 'base64'));
}

test('a single entry has its date, title, prompt, text and notes, without a title page', async () => {
  const {lines} = await renderDocx({
    title: UNICODE_TEXT,
    promptText: 'Prompt',
    text: 'Text',
    attachments: {voice: {kind: 'audio', durationSec: 5}},
  });

  expect(lines).toEqual([
    DATE_LINE,
    UNICODE_TEXT,
    'Prompt',
    'Text',
    'Voice note, 0:05 · plays in Streamside',
  ]);
});

test('several entries follow a title page', async () => {
  const {lines} = await renderDocx({date: '2027-01-02'}, {});

  expect(lines.slice(0, 3)).toEqual([
    'Journal',
    'Ana',
    'January 2, 2027 – January 21, 2027',
  ]);
});

test('a script, an event handler and a remote image are removed', async () => {
  const {lines, xml} = await renderDocx({bodyHtml: ACTIVE_HTML});

  expect(lines).toEqual([DATE_LINE, 'Kept']);
  expect(xml).not.toMatch(/alert|example\.invalid/);
});

test.each([
  ['<b>Text</b>', '<w:b/>'],
  ['<i>Text</i>', '<w:i/>'],
  ['<h2>Text</h2>', '<w:pStyle w:val="Heading3"/>'],
  ['<blockquote>Text</blockquote>', '<w:pStyle w:val="Quote"/>'],
  ['<ul><li>Text</li></ul>', '<w:numPr>'],
  ['1. صلاة', '<w:bidi/>'],
])('%s is written with %s', async (bodyHtml, expectedXml) => {
  expect((await renderDocx({bodyHtml})).xml).toContain(expectedXml);
});

test('only the Arabic span of an English paragraph is right-to-left', async () => {
  const {xml} = await renderDocx({text: 'A صلاة الصباح today'});

  expect(
    [...xml.matchAll(/<w:rtl\/>.*?>([^<]+)</g)].map(([, text]) => text),
  ).toEqual(['صلاة الصباح']);
});

test('each numbered list restarts its numbering', async () => {
  const bodyHtml = '<ol><li>One</li><li>Two</li></ol>';
  const {findElements} = await renderDocx({bodyHtml}, {bodyHtml});

  const ids = findElements('w:numId').map(({attribs}) => attribs['w:val']);

  expect(ids.map((id) => ids.indexOf(id))).toEqual([0, 0, 2, 2]);
});

test('a control character that XML forbids is omitted', async () => {
  expect((await renderDocx({text: 'A\u0008men'})).lines).toContain('Amen');
});
