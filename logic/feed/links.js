/** The host has no `@` or backslash, with which a URL could show one site and open another. */
const URL_PATTERN =
  /^https?:\/\/(?:www\.)?([^\s/?#@\\:]+\.[^\s/?#@\\:]+)(?::\d+)?(?:[/?#]\S*)?$/i;
const SCHEME_PATTERN = /^https?:\/\//i;
/** Ends before closing punctuation, unless that closes a parenthesis of the URL's own. */
const PROSE_URL_PATTERN =
  /\b(?:https?:\/\/|www\.)(?:[^\s()]|\([^\s()]*\))*(?:[^\s.,;:!?'"”’()\]]|\([^\s()]*\))/gi;

/** Returns typed `text` with a lowercase scheme, which defaults to https. */
export function normalizeUrl(text) {
  return SCHEME_PATTERN.test(text)
    ? text.replace(SCHEME_PATTERN, (scheme) => scheme.toLowerCase())
    : `https://${text}`;
}

/** Returns the host of a web `url` without `www.`, or null for anything else. */
export function getSiteName(url) {
  return URL_PATTERN.exec(url)?.[1].toLowerCase() ?? null;
}

/** Returns `{url, startIndex, endIndex}` for each web address in prose. */
export function findUrls(text) {
  return [...text.matchAll(PROSE_URL_PATTERN)]
    .map((match) => ({
      url: normalizeUrl(match[0]),
      startIndex: match.index,
      endIndex: match.index + match[0].length,
    }))
    .filter(({url}) => getSiteName(url));
}
