/** The reader's last position (`osis`) and `textSizePercent`, which stay on this device. */
import {useRecord, useStoreMutation} from './sync/storeHooks';

const RECORD_ID = 'reader';

export function useReaderState() {
  return useRecord('readerState', RECORD_ID);
}

/** Returns a mutation whose variables are the fields to change. */
export function useSaveReaderState() {
  return useStoreMutation((store, changes) =>
    store.saveRecord('readerState', RECORD_ID, changes),
  );
}
