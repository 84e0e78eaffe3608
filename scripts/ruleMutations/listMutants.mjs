import {
  containsRange,
  listBlocks,
  listExpressions,
  listRequirements,
  maskLiterals,
} from './parseRules.mjs';

const OPERATIONS = ['get', 'list', 'create', 'update', 'delete'];
const OPERATIONS_BY_METHOD = {
  read: ['get', 'list'],
  write: ['create', 'update', 'delete'],
};

function findInnermostBlock(blocks, range) {
  return blocks.findLast((block) => containsRange(block, range));
}

/** Replaces each `allow` condition, and each requirement within a condition or function, with `true`. */
function listConditionEdits(source, code) {
  return listExpressions(code)
    .flatMap((expression) => [
      ...(expression.methods ? [expression] : []),
      ...listRequirements(code, expression),
    ])
    .map(({start, end}) => ({
      start,
      end,
      text: 'true',
      description: `${source.slice(start, end).replace(/\s+/g, ' ')} → true`,
    }));
}

/** Allows each operation that a block denies by default. In the root block, that is on every path. */
function listDefaultDenialEdits(code, blocks) {
  const expressions = listExpressions(code);
  return blocks.flatMap((block) => {
    const allowedOperations = expressions
      .filter((expression) => findInnermostBlock(blocks, expression) === block)
      .flatMap(({methods = []}) => methods)
      .flatMap((method) => OPERATIONS_BY_METHOD[method] ?? method);
    return OPERATIONS.filter(
      (operation) => !allowedOperations.includes(operation),
    ).map((operation) => {
      const rule = `allow ${operation}: if true;`;
      const text = block.path ? rule : `match /{path=**} { ${rule} }`;
      const index = block.end - 1;
      return {start: index, end: index, text, description: `add ${text}`};
    });
  });
}

/** Removes the blocks that `block` cannot affect, because compiling them would take most of the run. */
function listRemovalEdits(blocks, block) {
  const unrelatedBlocks = blocks.filter(
    (other) => !containsRange(other, block) && !containsRange(block, other),
  );
  return unrelatedBlocks
    .filter(
      (other) =>
        unrelatedBlocks.find((outer) => containsRange(outer, other)) === other,
    )
    .map(({start, end}) => ({start, end, text: ''}));
}

function applyEdits(source, edits) {
  return [...edits]
    .sort((first, second) => second.start - first.start)
    .reduce(
      (result, {start, end, text}) =>
        result.slice(0, start) + text + result.slice(end),
      source,
    );
}

/**
 * Returns `{line, description, blockPath, rules}` for each single weakening of
 * `source`. `rules` is valid only for requests at or below `blockPath`.
 */
export function listMutants(source) {
  const code = maskLiterals(source);
  const blocks = listBlocks(code);
  const edits = [
    ...listConditionEdits(source, code),
    ...listDefaultDenialEdits(code, blocks),
  ];
  return edits
    .sort((first, second) => first.start - second.start)
    .map((edit) => {
      // An insertion has an empty range, at the closing brace of its block.
      const block = findInnermostBlock(blocks, {...edit, end: edit.start + 1});
      return {
        line: source.slice(0, edit.start).split('\n').length,
        description: edit.description,
        blockPath: block.path,
        rules: applyEdits(source, [edit, ...listRemovalEdits(blocks, block)]),
      };
    });
}
