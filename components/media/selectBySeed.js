const HASH_MULTIPLIER = 131;
const HASH_MODULUS = 2147483647;

/** Returns the same element of `options` for equal seeds, and index 0 without a `seed`. */
export function selectBySeed(options, seed) {
  let hash = 0;
  for (const character of String(seed ?? '')) {
    hash = (hash * HASH_MULTIPLIER + character.codePointAt(0)) % HASH_MODULUS;
  }
  return options[hash % options.length];
}
