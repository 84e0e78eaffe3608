import {appendText, insertBlocks} from '../../../logic/journal/insertion';
import {createBlock} from '../../../logic/journal/richText';

const blocks = [createBlock('heading', 'New'), createBlock('paragraph')];

test.each([
  [
    'into an empty entry',
    {html: ''},
    {html: '<h2>New</h2><br>', cursorOffset: 4},
  ],
  [
    'below the line of the cursor',
    {html: '<p>One</p><p>Two</p>', cursorOffset: 3},
    {html: '<p>One</p><h2>New</h2><br><p>Two</p>', cursorOffset: 8},
  ],
  [
    'in place of an empty line',
    {html: '<p>One</p><br><p>Two</p>', cursorOffset: 4},
    {html: '<p>One</p><h2>New</h2><br><p>Two</p>', cursorOffset: 8},
  ],
  [
    'at the end without a cursor',
    {html: '<p>One</p><p>Two</p>'},
    {html: '<p>One</p><p>Two</p><h2>New</h2><br>', cursorOffset: 12},
  ],
])('insertBlocks inserts %s', (_description, editor, expected) => {
  expect(insertBlocks({...editor, blocks})).toEqual(expected);
});

test('appendText keeps markup as text', () => {
  expect(appendText('<p>One</p>', '<b>Two</b>\nThree')).toBe(
    '<p>One</p><br><p>&lt;b&gt;Two&lt;/b&gt;</p><p>Three</p>',
  );
});
