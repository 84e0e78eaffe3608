/**
 * Awaits `processDocument(snapshot)` for each of `snapshots` in order. One failure
 * does not stop the others; the failures reject together at the end.
 */
export async function processDocuments(snapshots, processDocument) {
  const errors = [];
  for (const snapshot of snapshots) {
    await processDocument(snapshot).catch((error) => errors.push(error));
  }
  if (errors.length > 0) {
    throw new AggregateError(
      errors,
      `${errors.length} of ${snapshots.length} documents failed, first with: ${errors[0].message}`,
    );
  }
}
