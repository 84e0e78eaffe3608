import {translate} from '../localization/translate';
import {
  createBlock,
  getBlockText,
  parseHtml,
  serializeBlocks,
} from './richText';

const MAX_QUOTATION_LENGTH = 50_000;

/** Returns the length of `blocks` as the editor counts it, with a line break after each. */
function countCharacters(blocks) {
  return blocks.reduce(
    (count, block) => count + getBlockText(block).length + 1,
    0,
  );
}

function findBlockIndex(blocks, offset) {
  const text = blocks.map(getBlockText).join('\n');
  return text.slice(0, offset).split('\n').length - 1;
}

/**
 * Inserts `blocks` below the line at `cursorOffset`, or in place of it if it is
 * empty. Returns the HTML, and the offset of the first inserted empty line.
 */
export function insertBlocks({html, blocks, cursorOffset = Infinity}) {
  const allBlocks = parseHtml(html);
  const cursorIndex = findBlockIndex(allBlocks, cursorOffset);
  const hasText = allBlocks[cursorIndex]?.runs.length > 0;
  const startIndex = hasText ? cursorIndex + 1 : cursorIndex;
  allBlocks.splice(startIndex, hasText ? 0 : 1, ...blocks);
  const emptyLineIndex = blocks.findIndex(({runs}) => runs.length === 0);
  return {
    html: serializeBlocks(allBlocks),
    cursorOffset: countCharacters(
      allBlocks.slice(0, startIndex + emptyLineIndex),
    ),
  };
}

/** Returns `html` followed by an empty line and a paragraph for each line of `text`. */
export function appendText(html, text) {
  const separator = html ? [createBlock('paragraph')] : [];
  const paragraphs = text
    .split(/\r?\n/)
    .map((line) => createBlock('paragraph', line));
  return serializeBlocks([...parseHtml(html), ...separator, ...paragraphs]);
}

/**
 * Returns a quotation of `passage`, a result of `usePassage`, and an empty line
 * to write on. A passage that is unread or very long is only cited.
 */
export function createPassageBlocks({label, translation, text}) {
  const citation = translate('journal.verse.citation', {
    reference: label,
    translation: translate(
      `scripture.bibleTranslation.${translation}.abbreviation`,
    ),
  });
  const blocks = [
    {type: 'quote', runs: [{text: citation, isBold: true, isItalic: false}]},
    createBlock('paragraph'),
  ];
  if (text && text.length <= MAX_QUOTATION_LENGTH) {
    blocks.unshift({
      type: 'quote',
      runs: [{text, isBold: false, isItalic: true}],
    });
  }
  return blocks;
}
