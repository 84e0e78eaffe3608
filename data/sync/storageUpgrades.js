import {createRecordId} from './recordId';

const VERSION_KEY = 'storageVersion';

/**
 * The step at index n upgrades version n to n + 1. It returns the entries to
 * write, which are saved atomically with the new version number.
 */
const UPGRADE_STEPS = [async () => ({deviceId: createRecordId()})];

export class NewerStorageError extends Error {
  name = 'NewerStorageError';
}

/** Brings `storage` to the current version; leaves a newer version untouched. */
export async function upgradeStorage(storage, steps = UPGRADE_STEPS) {
  const storedVersion = Number(await storage.getItem(VERSION_KEY));
  if (storedVersion > steps.length) {
    throw new NewerStorageError(
      `storageVersion must be at most ${steps.length}, received ${storedVersion}`,
    );
  }
  for (let version = storedVersion; version < steps.length; version++) {
    const entries = await steps[version](storage);
    await storage.setMany({...entries, [VERSION_KEY]: String(version + 1)});
  }
}
