import {
  MAX_QUESTION_LENGTH,
  MAX_TOTAL_PASSAGE_LENGTH,
  sumTextLengths,
} from '@streamside/functions/domain/assistant';
import {truncateText} from '@streamside/functions/domain/truncateText';

import {getPlainText} from '../journal/richText';
import {translate} from '../localization/translate';
import {formatReference} from '../scripture/osis';

/** Returns the `{mode, text, entryId}` that the params of the route `Assistant` prefill. */
export function getInitialQuestion({osis, entryId, prayerText}) {
  if (entryId) {
    return {
      mode: 'journal',
      text: translate('assistant.prefill.entry'),
      entryId,
    };
  }
  if (prayerText !== undefined) {
    const text = truncateText(prayerText, MAX_QUESTION_LENGTH);
    return {mode: 'prayer', text, entryId: null};
  }
  const reference = formatReference(osis);
  const text = reference && translate('assistant.prefill.passage', {reference});
  return {mode: 'question', text, entryId: null};
}

export function isSameQuestion(first, second) {
  return ['mode', 'text', 'entryId'].every((key) => first[key] === second[key]);
}

export function getEntryText({title, bodyHtml}) {
  return `${title}\n${getPlainText(bodyHtml)}`.trim();
}

/** Returns `passages`, each shortened to an equal share if together they exceed the limit. */
export function limitPassages(passages) {
  if (sumTextLengths(passages) <= MAX_TOTAL_PASSAGE_LENGTH) {
    return passages;
  }
  const maxLength = Math.floor(MAX_TOTAL_PASSAGE_LENGTH / passages.length);
  return passages.map(({label, text}) => ({
    label,
    text: truncateText(text, maxLength),
  }));
}
