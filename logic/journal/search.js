import {createExcerpt} from './entries';
import {getPlainText} from './richText';

const CONTEXT_LENGTH = 30;

/** Ignores case, diacritics and the style of apostrophes. */
function normalizeText(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .replace(/[‘’]/g, "'")
    .toLowerCase();
}

/** Returns what `searchEntries` needs to know of `entry`. */
export function createSearchDocument({bodyHtml, ...entry}) {
  const text = getPlainText(bodyHtml);
  return {
    entry,
    text,
    normalizedText: normalizeText(text),
    normalizedHeading: normalizeText(`${entry.title}\n${entry.promptText}`),
  };
}

/** Returns an excerpt that starts a few words before `matchIndex`. */
function createSnippet(text, matchIndex) {
  const context = text
    .slice(matchIndex - CONTEXT_LENGTH, matchIndex)
    .replace(/^\S*\s*/, '')
    .split('\n')
    .pop();
  return createExcerpt(`…${context}${text.slice(matchIndex)}`);
}

/** Returns the entries that contain every word of `query`, each with an `excerpt` that shows a match. */
export function searchEntries(documents, query) {
  const terms = normalizeText(query)
    .split(/[\s"“”]+/)
    .filter(Boolean);
  return documents
    .filter(({normalizedText, normalizedHeading}) =>
      terms.every(
        (term) =>
          normalizedText.includes(term) || normalizedHeading.includes(term),
      ),
    )
    .map(({entry, text, normalizedText}) => {
      const matchIndex = terms
        .map((term) => normalizedText.indexOf(term))
        .find((index) => index >= 0);
      return matchIndex > CONTEXT_LENGTH
        ? {...entry, excerpt: createSnippet(text, matchIndex)}
        : entry;
    });
}
