/** A range is `{start, end}`, indexes into the source of `firestore.rules`. */

const OPENING_BRACKETS = '([{';
const CLOSING_BRACKETS = ')]}';

/** Replaces comments and strings with filler of equal length, so that indexes stay valid. */
export function maskLiterals(source) {
  return source.replace(/\/\/.*|'[^']*'/g, (literal) =>
    (literal.startsWith("'") ? '_' : ' ').repeat(literal.length),
  );
}

function findClosingIndex(code, openingIndex) {
  let index = openingIndex + 1;
  while (!CLOSING_BRACKETS.includes(code[index])) {
    if (OPENING_BRACKETS.includes(code[index])) {
      index = findClosingIndex(code, index);
    }
    index += 1;
  }
  return index;
}

export function containsRange(outer, inner) {
  return outer.start <= inner.start && inner.end <= outer.end;
}

/** Returns the `match` blocks, outermost first. `path` is relative to the database. */
export function listBlocks(code) {
  const blocks = [];
  for (const match of code.matchAll(/match (\S+) \{/g)) {
    const block = {
      start: match.index,
      end: findClosingIndex(code, match.index + match[0].length - 1) + 1,
    };
    const parent = blocks.findLast((outer) => containsRange(outer, block));
    blocks.push({...block, path: parent ? parent.path + match[1] : ''});
  }
  return blocks;
}

/** Returns the range of each `allow` condition, with its `methods`, and of each returned expression. */
export function listExpressions(code) {
  const pattern = /(?:allow ([a-z, ]+): if|return) ([^;]+);/dg;
  return [...code.matchAll(pattern)].map((match) => {
    const [start, end] = match.indices[2];
    return {start, end, methods: match[1]?.split(', ')};
  });
}

function trimRange(code, {start, end}) {
  const text = code.slice(start, end);
  return {
    start: end - text.trimStart().length,
    end: start + text.trimEnd().length,
  };
}

/** Splits `range` at each of `operators` that is outside brackets. */
function splitRange(code, range, operators) {
  const parts = [];
  let {start} = range;
  for (let index = start; index < range.end; index += 1) {
    const operator = operators.find((text) => code.startsWith(text, index));
    if (operator) {
      parts.push({start, end: index});
      start = index + operator.length;
    } else if (OPENING_BRACKETS.includes(code[index])) {
      index = findClosingIndex(code, index);
    }
  }
  return [...parts, {start, end: range.end}].map((part) =>
    trimRange(code, part),
  );
}

/** Returns the operands of `&&` and the branches of `?:` in the condition at `range`, at any depth. */
export function listRequirements(code, range) {
  const {start, end} = range;
  const listNested = (part) => listRequirements(code, part);
  const listWithNested = (part) => [part, ...listNested(part)];

  if (code[start] === '(' && findClosingIndex(code, start) === end - 1) {
    return listNested(trimRange(code, {start: start + 1, end: end - 1}));
  }
  const [, ...branches] = splitRange(code, range, ['?', ':']);
  if (branches.length > 0) {
    return branches.flatMap(listWithNested);
  }
  const alternatives = splitRange(code, range, ['||']);
  if (alternatives.length > 1) {
    return alternatives.flatMap(listNested);
  }
  const operands = splitRange(code, range, ['&&']);
  return operands.length > 1 ? operands.flatMap(listWithNested) : [];
}
