// Hebrew, Arabic and their neighboring scripts, and their presentation forms.
const RTL_CHARACTER = '[\\u0590-\\u08FF\\uFB1D-\\uFDFF\\uFE70-\\uFEFC]';
const RTL_SPAN_PATTERN = new RegExp(
  `(${RTL_CHARACTER}+(?:[ ,.:;!-]+${RTL_CHARACTER}+)*)`,
);

/** Returns whether the first letter of `text` belongs to a right-to-left script. */
export function startsRightToLeft(text) {
  return RTL_SPAN_PATTERN.test(text.match(/\p{L}/u)?.[0] ?? '');
}

/** Splits `text` into spans of `{text, isRightToLeft}`. */
export function splitByDirection(text) {
  return text
    .split(RTL_SPAN_PATTERN)
    .map((spanText, index) => ({
      text: spanText,
      isRightToLeft: index % 2 === 1,
    }))
    .filter((span) => span.text);
}
