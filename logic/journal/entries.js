import {truncateText} from '@streamside/functions/domain/truncateText';

import {translate} from '../localization/translate';
import {getPlainText, sanitizeHtml} from './richText';

// Lengths are in UTF-16 code units, as firestore.rules counts them.
export const MAX_TITLE_LENGTH = 120;
export const MAX_BODY_LENGTH = 300_000;
const MAX_PROMPT_LENGTH = 2000;
const MAX_EXCERPT_LENGTH = 160;
const MAX_LABEL_LENGTH = 60;

/** Returns the beginning of `text` without its empty lines. */
export function createExcerpt(text) {
  const lines = text.split('\n').map((line) => line.trim());
  return truncateText(lines.filter(Boolean).join('\n'), MAX_EXCERPT_LENGTH);
}

/** Returns a short name for `entry`: its title, or else its first words. */
export function getEntryLabel({title, excerpt}) {
  const label =
    title.trim() || excerpt.split('\n')[0] || translate('journal.untitled');
  return truncateText(label, MAX_LABEL_LENGTH);
}

/** Returns when a deleted entry's retention period began. A later write to the server restarts it. */
export function getRetentionStart({deletedAt, updatedAt = 0}) {
  return Math.max(deletedAt, updatedAt);
}

export function hasContent({title, bodyHtml, attachments = {}}) {
  return (
    Boolean(title.trim() || bodyHtml) ||
    Object.values(attachments).some(Boolean)
  );
}

/** Returns the fields that store `html`, edited from the text that `lineage` describes. */
export function buildTextFields(html, lineage) {
  const bodyHtml = sanitizeHtml(html);
  if (bodyHtml.length > MAX_BODY_LENGTH) {
    throw new RangeError(
      `bodyHtml.length must be at most ${MAX_BODY_LENGTH}, received ${bodyHtml.length}`,
    );
  }
  return {bodyHtml, excerpt: createExcerpt(getPlainText(bodyHtml)), lineage};
}

/** The entry keeps the prompt's wording, which an editor or an update can change. */
export function buildPromptFields(prompt) {
  return {
    promptId: prompt?.id ?? null,
    promptText: truncateText(prompt?.text ?? '', MAX_PROMPT_LENGTH),
  };
}

export function buildNewEntry({date, createdAt, html = '', prompt}) {
  return {
    date,
    createdAt,
    title: '',
    templateId: null,
    bookmarked: false,
    ...buildPromptFields(prompt),
    ...buildTextFields(html, {}),
  };
}
