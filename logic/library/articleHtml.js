import {Parser} from 'htmlparser2';
import {FilterXSS, safeAttrValue} from 'xss';

import {escapeAttribute, escapeHtml} from '../html/escape';
import {findReferences} from '../scripture/references';
import {isHttpsUrl} from './addresses';

const REFERENCE_PREFIX = 'scripture:';
const VOID_TAGS = ['br', 'hr', 'img'];
const PLAIN_TAGS =
  'p h1 h2 h3 h4 blockquote cite ul ol li em i strong b u s sup figure figcaption div br hr';

const sanitizer = new FilterXSS({
  allowList: {
    ...Object.fromEntries(PLAIN_TAGS.split(' ').map((tag) => [tag, []])),
    a: ['href'],
    img: ['src', 'alt'],
  },
  stripIgnoreTag: true,
  stripIgnoreTagBody: ['script', 'style'],
  safeAttrValue: (tag, name, value) =>
    name === 'alt' || isHttpsUrl(value) ? safeAttrValue(tag, name, value) : '',
});

function linkReferencesInText(text) {
  let html = '';
  let offset = 0;
  for (const {osis, startIndex, endIndex} of findReferences(text)) {
    const label = escapeHtml(text.slice(startIndex, endIndex));
    html += escapeHtml(text.slice(offset, startIndex));
    html += `<a href="${REFERENCE_PREFIX}${osis}">${label}</a>`;
    offset = endIndex;
  }
  return html + escapeHtml(text.slice(offset));
}

/** Omits the attributes that the sanitizer emptied. */
function formatOpeningTag(name, attributes) {
  const pairs = Object.entries(attributes)
    .filter(([, value]) => value)
    .map(([key, value]) => ` ${key}="${escapeAttribute(value)}"`);
  return `<${name}${pairs.join('')}>`;
}

/**
 * Returns `body` reduced to text markup with `https` links and images, and with
 * a link around each Scripture reference that is not already inside one.
 */
export function createArticleHtml(body) {
  let html = '';
  // The parser splits text at each entity, which can be inside a reference.
  let pendingText = '';
  let isInsideLink = false;

  function appendMarkup(markup) {
    html += isInsideLink
      ? escapeHtml(pendingText)
      : linkReferencesInText(pendingText);
    html += markup;
    pendingText = '';
  }

  new Parser({
    ontext(text) {
      pendingText += text;
    },
    onopentag(name, attributes) {
      appendMarkup(formatOpeningTag(name, attributes));
      if (name === 'a') {
        isInsideLink = true;
      }
    },
    onclosetag(name) {
      appendMarkup(VOID_TAGS.includes(name) ? '' : `</${name}>`);
      if (name === 'a') {
        isInsideLink = false;
      }
    },
    onend: () => appendMarkup(''),
  }).end(sanitizer.process(body));
  return html;
}

/** Returns the OSIS string of a link from `createArticleHtml`, or null for another link. */
export function parseReferenceLink(href) {
  return href.startsWith(REFERENCE_PREFIX)
    ? href.slice(REFERENCE_PREFIX.length)
    : null;
}
