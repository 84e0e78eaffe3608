/** The filter value that matches every item. */
export const ALL = 'all';

/** Returns `value` if it is one of `options`, and otherwise `ALL`. */
export function parseFilter(value, options) {
  return options.includes(value) ? value : ALL;
}

/** Returns the items whose fields match `filters`, a map from field to value or `ALL`. */
export function filterItems(items, filters) {
  return items.filter((item) =>
    Object.entries(filters).every(
      ([field, value]) => value === ALL || item[field] === value,
    ),
  );
}
