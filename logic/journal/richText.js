/**
 * Rich text is a list of blocks, `{type, runs}`, one per line. `type` is
 * `paragraph`, `heading`, `quote`, `bulletItem` or `numberedItem`, and a run is
 * `{text, isBold, isItalic}`. An empty line has no runs.
 */
import {Parser} from 'htmlparser2';

import {escapeHtml} from '../html/escape';

const HEADING_TAGS = ['h1', 'h2', 'h3', 'h4', 'h5', 'h6'];
const LINE_TAGS = ['p', 'li', ...HEADING_TAGS];
const BLOCK_TAGS = [
  ...LINE_TAGS,
  'ul',
  'ol',
  'blockquote',
  'div',
  'pre',
  'td',
  'th',
];
const NON_TEXT_TAGS = ['script', 'style', 'title', 'template', 'iframe', 'svg'];

const BLOCK_MARKUP = {
  paragraph: {tag: 'p'},
  heading: {tag: 'h2'},
  quote: {tag: 'p', parentTag: 'blockquote'},
  bulletItem: {tag: 'li', parentTag: 'ul'},
  numberedItem: {tag: 'li', parentTag: 'ol'},
};

function includesAny(openTags, tags) {
  return openTags.some((tag) => tags.includes(tag));
}

function getBlockType(openTags) {
  if (openTags.includes('li')) {
    return openTags.lastIndexOf('ol') > openTags.lastIndexOf('ul')
      ? 'numberedItem'
      : 'bulletItem';
  }
  if (openTags.includes('blockquote')) {
    return 'quote';
  }
  return includesAny(openTags, HEADING_TAGS) ? 'heading' : 'paragraph';
}

function appendRun(runs, run) {
  const lastRun = runs.at(-1);
  if (lastRun?.isBold === run.isBold && lastRun.isItalic === run.isItalic) {
    lastRun.text += run.text;
  } else {
    runs.push(run);
  }
}

/** Returns the blocks of any `html`. Attributes and unsupported markup are dropped. */
export function parseHtml(html) {
  const blocks = [];
  const openTags = [];
  let currentBlock = null;

  function startBlock() {
    currentBlock = {type: getBlockType(openTags), runs: []};
    blocks.push(currentBlock);
  }

  new Parser({
    onopentag(tag) {
      openTags.push(tag);
      if (BLOCK_TAGS.includes(tag) && currentBlock?.runs.length > 0) {
        currentBlock = null;
      }
      if (!currentBlock && (tag === 'br' || LINE_TAGS.includes(tag))) {
        startBlock();
      }
    },
    ontext(text) {
      const isIndentation = !currentBlock && !text.trim();
      if (isIndentation || includesAny(openTags, NON_TEXT_TAGS)) {
        return;
      }
      if (!currentBlock) {
        startBlock();
      }
      appendRun(currentBlock.runs, {
        text: text.replace(/[\r\n]+/g, ' '),
        isBold: includesAny(openTags, ['b', 'strong']),
        isItalic: includesAny(openTags, ['i', 'em']),
      });
    },
    onclosetag(tag) {
      openTags.pop();
      if (tag === 'br' || BLOCK_TAGS.includes(tag)) {
        currentBlock = null;
      }
    },
  }).end(html);
  return blocks;
}

function serializeRun({text, isBold, isItalic}) {
  const html = isItalic ? `<i>${escapeHtml(text)}</i>` : escapeHtml(text);
  return isBold ? `<b>${html}</b>` : html;
}

function serializeBlock({type, runs}, index, blocks) {
  const {tag, parentTag} = BLOCK_MARKUP[type];
  const isEmptyLine = tag === 'p' && runs.length === 0;
  const opensParent = parentTag && blocks[index - 1]?.type !== type;
  const closesParent = parentTag && blocks[index + 1]?.type !== type;
  return [
    opensParent ? `<${parentTag}>` : '',
    isEmptyLine
      ? '<br>'
      : `<${tag}>${runs.map(serializeRun).join('')}</${tag}>`,
    closesParent ? `</${parentTag}>` : '',
  ].join('');
}

/** Returns the HTML of `blocks`, which is empty when they hold no text. */
export function serializeBlocks(blocks) {
  const hasText = blocks.some(({runs}) => runs.length > 0);
  return hasText ? blocks.map(serializeBlock).join('') : '';
}

/** Rebuilds `html` from its text, so that none of its own markup survives. */
export function sanitizeHtml(html) {
  return serializeBlocks(parseHtml(html));
}

export function createBlock(type, text = '') {
  return {type, runs: text ? [{text, isBold: false, isItalic: false}] : []};
}

export function getBlockText({runs}) {
  return runs.map(({text}) => text).join('');
}

/** Returns the text of `html`, one line per block. */
export function getPlainText(html) {
  return parseHtml(html).map(getBlockText).join('\n');
}
