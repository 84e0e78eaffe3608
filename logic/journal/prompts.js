import {countDaysBetween} from '../calendar/dates';
import {translate} from '../localization/translate';

const PROMPT_IDS = Object.keys(translate('journalPrompts'));

/** Returns `{id, text}`, or null for an unknown `promptId`. */
export function getPrompt(promptId) {
  return PROMPT_IDS.includes(promptId)
    ? {id: promptId, text: translate(`journalPrompts.${promptId}`)}
    : null;
}

/** Returns the prompt of `date`. None repeats until all have appeared. */
export function getDailyPrompt(date) {
  const dayIndex = countDaysBetween('1970-01-01', date);
  return getPrompt(PROMPT_IDS[dayIndex % PROMPT_IDS.length]);
}
