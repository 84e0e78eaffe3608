/** Escapes `text` for an element's content, not for an attribute. */
export function escapeHtml(text) {
  return text
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;');
}

/** Escapes `value` for a double-quoted attribute. */
export function escapeAttribute(value) {
  return escapeHtml(value).replaceAll('"', '&quot;');
}
