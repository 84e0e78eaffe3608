/** Keeps the first pull of `collection` incomplete, by failing each write of its cursor. */
export function failCursorWrites(page, collection) {
  return page.addInitScript((cursorKey) => {
    const {prototype} = window.IDBObjectStore;
    const putValue = prototype.put;
    prototype.put = function (value, key) {
      if (key === cursorKey) {
        throw new Error(`Simulated write failure for ${cursorKey}`);
      }
      return putValue.call(this, value, key);
    };
  }, `cursor/${collection}`);
}
