import {splitAtSpans} from './textSegments';

/** Returns the part of a verse from `startIndex` to `endIndex`; a segment with a `span` is italic. */
function createRun({text, italics = []}, {verse, startIndex, endIndex}) {
  const runText = text.slice(startIndex, endIndex).trimEnd();
  const spans = italics
    .filter(([start]) => start >= startIndex && start < endIndex)
    .map(([start, end]) => ({
      startIndex: start - startIndex,
      endIndex: end - startIndex,
    }));
  return {
    verse,
    isVerseStart: startIndex === 0,
    textLength: runText.length,
    segments: splitAtSpans(runText, spans),
  };
}

/** Splits a verse at its breaks. A run without a `kind` continues the previous block. */
function splitVerse(content, verse) {
  const {text, breaks = []} = content;
  const starts = breaks[0]?.[0] === 0 ? breaks : [[0], ...breaks];
  return starts.map(([startIndex, kind], index) => {
    const endIndex = starts[index + 1]?.[0] ?? text.length;
    return {
      kind: text ? kind : 'omission',
      run: createRun(content, {verse, startIndex, endIndex}),
    };
  });
}

/**
 * Returns the blocks `{kind, heading, runs}` of a chapter. `kind` is `paragraph`,
 * `stanza` (its first line), `line` or `omission`.
 */
export function buildBlocks(verses) {
  const blocks = [];
  verses.forEach((content, index) => {
    for (const {kind, run} of splitVerse(content, index + 1)) {
      if (kind || blocks.at(-1).kind === 'omission') {
        const heading = run.isVerseStart ? content.heading : undefined;
        blocks.push({kind: kind ?? 'paragraph', heading, runs: []});
      }
      blocks.at(-1).runs.push(run);
    }
  });
  return blocks;
}

/**
 * Returns `{verse, offset}` for the verses that start in `block`. Nested text
 * has no layout of its own, so each offset is interpolated from text lengths.
 */
export function estimateVerseOffsets({runs}, {y, height}) {
  const blockLength = runs.reduce((sum, run) => sum + run.textLength, 0);
  const offsets = [];
  let precedingLength = 0;
  for (const {verse, isVerseStart, textLength} of runs) {
    if (isVerseStart) {
      const fraction = precedingLength > 0 ? precedingLength / blockLength : 0;
      offsets.push({verse, offset: Math.floor(y + height * fraction)});
    }
    precedingLength += textLength;
  }
  return offsets;
}
