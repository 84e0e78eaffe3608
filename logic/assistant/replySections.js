import {findCitations} from '../scripture/citations';

/** Splits a reply into `{text, citations}` paragraphs. A passage belongs to the first that cites it. */
export function splitReply(replyText) {
  const citedLabels = new Set();
  return replyText
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean)
    .map((text) => {
      const citations = findCitations(text).filter(
        ({label, isAmbiguous}) => !isAmbiguous && !citedLabels.has(label),
      );
      citations.forEach(({label}) => citedLabels.add(label));
      return {text, citations};
    });
}
