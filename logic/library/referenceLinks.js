import {findReferences} from '../scripture/references';

const REFERENCE_PREFIX = 'scripture:';

/** Returns `{href, startIndex, endIndex}` for each Scripture reference in `text`. */
export function findReferenceLinks(text) {
  return findReferences(text).map(({osis, ...span}) => ({
    ...span,
    href: REFERENCE_PREFIX + osis,
  }));
}

/** Returns the OSIS string of an `href` from `findReferenceLinks`, or null for another link. */
export function parseReferenceLink(href) {
  return href.startsWith(REFERENCE_PREFIX)
    ? href.slice(REFERENCE_PREFIX.length)
    : null;
}
