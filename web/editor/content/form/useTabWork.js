import {useCallback, useState} from 'react';

import {useStoreUnsavedWork} from '../../../../data/editor/unsavedWork';
import {useSession} from '../../../../data/session/SessionContext';

/**
 * Keeps this tab's unsaved `{fields, base}` for `item` in sessionStorage. All
 * tabs share one device draft, which holds the latest work and outlives a tab.
 * `storeWork` writes both, or deletes both for null.
 */
export function useTabWork({collection, id, unsavedWork}) {
  const {userId} = useSession();
  const storageKey = `editor/${userId}/${collection}/${id}`;
  const {mutate: storeDeviceDraft} = useStoreUnsavedWork(collection, id);
  const [initialWork] = useState(
    () => JSON.parse(window.sessionStorage.getItem(storageKey)) ?? unsavedWork,
  );
  const storeWork = useCallback(
    (work) => {
      storeDeviceDraft(work);
      if (work) {
        window.sessionStorage.setItem(storageKey, JSON.stringify(work));
      } else {
        window.sessionStorage.removeItem(storageKey);
      }
    },
    [storageKey, storeDeviceDraft],
  );

  return {initialWork, storeWork};
}
