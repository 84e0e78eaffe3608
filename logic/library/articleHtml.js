import {Parser} from 'htmlparser2';
import {FilterXSS, safeAttrValue} from 'xss';

import {escapeAttribute, escapeHtml} from '../html/escape';
import {isHttpsUrl} from './addresses';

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

/** Omits the attributes that the sanitizer emptied. */
function formatOpeningTag(name, attributes) {
  const pairs = Object.entries(attributes)
    .filter(([, value]) => value)
    .map(([key, value]) => ` ${key}="${escapeAttribute(value)}"`);
  return `<${name}${pairs.join('')}>`;
}

/** Returns `body` reduced to balanced text markup with `https` links and images. */
export function createArticleHtml(body) {
  let html = '';
  new Parser({
    ontext(text) {
      html += escapeHtml(text);
    },
    onopentag(name, attributes) {
      html += formatOpeningTag(name, attributes);
    },
    onclosetag(name) {
      html += VOID_TAGS.includes(name) ? '' : `</${name}>`;
    },
  }).end(sanitizer.process(body));
  return html;
}
