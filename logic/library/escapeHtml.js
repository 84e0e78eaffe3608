/** Returns `text` escaped for an HTML text node or a double-quoted attribute. */
export function escapeHtml(text) {
  return text.replace(
    /[&<>"]/g,
    (character) => `&#${character.charCodeAt(0)};`,
  );
}
