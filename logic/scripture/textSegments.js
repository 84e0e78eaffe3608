/**
 * Splits `text` at `spans`, which are ordered, disjoint `{startIndex, endIndex}`
 * items. Returns `{text, span}` segments; `span` is undefined between spans.
 */
export function splitAtSpans(text, spans) {
  const segments = [];
  let index = 0;
  for (const span of spans) {
    segments.push(
      {text: text.slice(index, span.startIndex)},
      {text: text.slice(span.startIndex, span.endIndex), span},
    );
    index = span.endIndex;
  }
  segments.push({text: text.slice(index)});
  return segments.filter((segment) => segment.text);
}

/** Returns `spans` and those of `otherSpans` that overlap none of them, ordered. */
export function mergeSpans(spans, otherSpans) {
  const disjointSpans = otherSpans.filter((other) =>
    spans.every(
      ({startIndex, endIndex}) =>
        other.endIndex <= startIndex || endIndex <= other.startIndex,
    ),
  );
  return [...spans, ...disjointSpans].sort(
    (first, second) => first.startIndex - second.startIndex,
  );
}
