import {useSnapshotResults} from './snapshotResults';
import {useRecords} from './sync/storeHooks';

/** Queries the Theme of the discipline `themeId`; `data` is null until it reaches this device. */
export function useSnapshotTheme(themeId) {
  return useRecords('themes', {
    select: (themes) =>
      themes.find(({discipline}) => discipline === themeId) ?? null,
  });
}

/** Returns the Theme of the newest result, or null while this device lacks either. */
export function useCurrentTheme() {
  const {data: results} = useSnapshotResults();
  return useSnapshotTheme(results?.[0]?.themeId).data ?? null;
}
