const MAX_LENGTH = 400;
const MAX_LINE_COUNT = 8;

/** Returns `text`, or its start with an ellipsis if it is too long for the feed. */
export function getPostExcerpt(text) {
  const firstLines = text.split('\n').slice(0, MAX_LINE_COUNT).join('\n');
  const start = [...firstLines].slice(0, MAX_LENGTH).join('');
  if (start === text) {
    return text;
  }
  // A truncated word could be a link to the wrong verse or address.
  const wholeWords =
    start === firstLines ? start : start.replace(/\s[!-~]+$/, '');
  return `${wholeWords.trimEnd()} …`;
}
