import {comparePositions, parseOsis, serializeRanges} from './osis';

export const HIGHLIGHT_COLORS = ['yellow', 'green', 'blue', 'rose'];

/** Sorts verse positions and merges consecutive ones of the same `color` into ranges. */
export function mergeVerses(positions) {
  const ranges = [];
  for (const position of [...positions].sort(comparePositions)) {
    const end = ranges.at(-1)?.end;
    if (
      end &&
      end.color === position.color &&
      comparePositions({...end, verse: end.verse + 1}, position) === 0
    ) {
      ranges.at(-1).end = position;
      ranges.at(-1).positions.push(position);
    } else {
      ranges.push({start: position, end: position, positions: [position]});
    }
  }
  return ranges;
}

/** Returns `{osis, color, verseIds, highlightedAt}` for each highlighted passage, newest first. */
export function groupHighlights(highlights) {
  return mergeVerses(
    highlights.map((record) => ({...record, ...parseOsis(record.id)[0].start})),
  )
    .map(({start, end, positions}) => ({
      osis: serializeRanges([{start, end}]),
      color: start.color,
      verseIds: positions.map(({id}) => id),
      highlightedAt: Math.max(
        ...positions.map(({highlightedAt}) => highlightedAt),
      ),
    }))
    .sort((first, second) => second.highlightedAt - first.highlightedAt);
}
