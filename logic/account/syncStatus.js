/** Returns `{status, count}`, where `count` is the number of changes in that status. */
export function summarizeSync({pendingEntries, isOnline}) {
  const refusedCount = pendingEntries.filter(({isRefused}) => isRefused).length;
  if (refusedCount > 0) {
    return {status: 'refused', count: refusedCount};
  }
  const count = pendingEntries.length;
  if (count > 0) {
    return {status: 'pending', count};
  }
  return {status: isOnline ? 'synced' : 'offline', count};
}
