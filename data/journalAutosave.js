import {extendLineage} from '@streamside/functions/domain/lineage';
import {Mutex} from 'async-mutex';
import {useEffect, useState, useSyncExternalStore} from 'react';
import {AppState} from 'react-native';

import {createEmitter} from '../logic/events/emitter';
import {buildTextFields, hasContent} from '../logic/journal/entries';
import {useSession} from './session/SessionContext';
import {useStoreMutation} from './sync/storeHooks';

const SAVE_INTERVAL_MS = 300;
const LARGE_DELETION_LENGTH = 500;

/** After a large deletion the lineage omits the text of `baseEntry`, which makes that text a revision. */
function getLineage(baseEntry, bodyHtml) {
  const deletedLength = baseEntry.bodyHtml.length - bodyHtml.length;
  return deletedLength >= LARGE_DELETION_LENGTH
    ? baseEntry.lineage
    : extendLineage(baseEntry);
}

/**
 * Holds an entry that is being edited, and saves its changes to `store`. A new
 * entry, one without `versions`, is created once it is changed and has content.
 *
 * The state is `{entry, isStored, hasFailed, reloadCount}`.
 * `reloadCount` increases when a text written elsewhere replaces the entry's.
 */
export function createAutosave(store, initialEntry) {
  const {id, ...initialFields} = initialEntry;
  const emitter = createEmitter();
  const mutex = new Mutex();
  let storedEntry = initialEntry;
  // The copy whose text the editor shows, or the member's changes started from.
  let baseEntry = initialEntry;
  let unsavedChanges = {};
  let timer = null;
  let state = {hasFailed: false, reloadCount: 0};

  function publishState(changes) {
    state = {
      ...state,
      entry: {...storedEntry, bodyHtml: baseEntry.bodyHtml, ...unsavedChanges},
      isStored: Boolean(storedEntry.versions),
      ...changes,
    };
    emitter.emit();
  }

  async function writeChanges(changes) {
    const hasText = 'bodyHtml' in changes;
    storedEntry = await store.saveRecord('journalEntries', id, {
      ...(!state.isStored && initialFields),
      ...changes,
      ...(hasText &&
        buildTextFields(
          changes.bodyHtml,
          getLineage(baseEntry, changes.bodyHtml),
        )),
    });
    if (hasText || !state.isStored) {
      baseEntry = storedEntry;
    }
    unsavedChanges = Object.fromEntries(
      Object.entries(unsavedChanges).filter(
        ([field, value]) => value !== changes[field],
      ),
    );
    publishState({hasFailed: false});
  }

  /** Saves now. After a failure, the changes are kept for the next attempt. */
  function flushChanges() {
    clearTimeout(timer);
    timer = null;
    return mutex.runExclusive(async () => {
      const hasChanges = Object.keys(unsavedChanges).length > 0;
      if (hasChanges && (state.isStored || hasContent(state.entry))) {
        await writeChanges(unsavedChanges).catch(() =>
          publishState({hasFailed: true}),
        );
      }
    });
  }

  /** Unsaved text stays; saving it then keeps the stored text as a revision. */
  async function reloadEntry() {
    storedEntry = await store.getRecord('journalEntries', id);
    let {reloadCount} = state;
    if (!('bodyHtml' in unsavedChanges)) {
      reloadCount += storedEntry.bodyHtml === baseEntry.bodyHtml ? 0 : 1;
      baseEntry = storedEntry;
    }
    publishState({reloadCount});
  }

  publishState();

  return {
    subscribe: emitter.subscribe,
    getState: () => state,
    flushChanges,

    /** Shows `changes` at once, and saves them within `SAVE_INTERVAL_MS`. */
    changeFields(changes) {
      unsavedChanges = {...unsavedChanges, ...changes};
      timer ??= setTimeout(flushChanges, SAVE_INTERVAL_MS);
      publishState();
    },

    /** Saves `attachment`, or null for a removed one. Rejects if the write fails. */
    saveAttachment: (attachmentId, attachment) =>
      mutex.runExclusive(() =>
        writeChanges({
          ...unsavedChanges,
          attachments: {[attachmentId]: attachment},
        }),
      ),

    /** Follows changes from elsewhere until the returned function is called. */
    watchStore: () =>
      store.subscribe(({collection, ids}) => {
        if (collection === 'journalEntries' && ids.includes(id)) {
          mutex.runExclusive(reloadEntry);
        }
      }),
  };
}

/** Returns `{autosave, ...state}`. Unmounting, or leaving the app, saves and pushes at once. */
export function useAutosave(initialEntry) {
  const {store, sync} = useSession();
  const [autosave] = useState(() => createAutosave(store, initialEntry));
  const state = useSyncExternalStore(autosave.subscribe, autosave.getState);
  // The app shows a mutation's failure, also after the editor has closed.
  const {mutate: pushChanges} = useStoreMutation(async () => {
    await autosave.flushChanges();
    sync.flushQueue();
    if (autosave.getState().hasFailed) {
      throw new Error(`Saving journal entry ${initialEntry.id} failed`);
    }
  });

  useEffect(() => {
    const stopWatching = autosave.watchStore();
    const subscription = AppState.addEventListener('change', pushChanges);
    return () => {
      subscription.remove();
      stopWatching();
      pushChanges();
    };
  }, [autosave, pushChanges]);

  return {autosave, ...state};
}
