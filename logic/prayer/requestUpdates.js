/** Returns `{id, text, createdAt}` for each update, newest first. A deleted one is null in `updates`. */
export function listUpdates({updates = {}}) {
  return Object.entries(updates)
    .filter(([, update]) => update)
    .map(([id, update]) => ({id, ...update}))
    .sort((first, second) => second.createdAt - first.createdAt);
}
