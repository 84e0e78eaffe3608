import {sanitizeHtml} from './richText';

// The formats that the editor accepts from a paste or a shortcut, and an entry does not store.
const UNSUPPORTED_FORMAT_PATTERN =
  /<(a|u|s|img|code|codeblock|span|mention|h[13-6])[\s/>]|<ul data-type/;

/** The native editor recognizes its own markup by the `<html>` wrapper. */
export function createEditorHtml(bodyHtml) {
  const html = sanitizeHtml(bodyHtml);
  return html && `<html>${html}</html>`;
}

export function hasUnsupportedFormat(editorHtml) {
  return UNSUPPORTED_FORMAT_PATTERN.test(editorHtml);
}
