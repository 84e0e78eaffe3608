import {selectChangedFields} from '../logic/forms/selectChangedFields';
import {buildNewRequest} from '../logic/prayer/requestForm';
import {
  buildAnswerChanges,
  buildReopenChanges,
  buildUnarchiveChanges,
} from '../logic/prayer/requestStatus';
import {useServices} from '../services/ServicesContext';
import {useSession} from './session/SessionContext';
import {createRecordId} from './sync/recordId';
import {
  useRecentlyDeletedRecords,
  useRecord,
  useRecords,
  useStoreMutation,
} from './sync/storeHooks';

const COLLECTION = 'prayerRequests';

function createPrayerRequest(store, {values, userId, now}) {
  const fields = buildNewRequest({values, userId, now});
  return store.saveRecord(COLLECTION, createRecordId(), fields);
}

function editPrayerRequest(store, {requestId, initialValues, values}) {
  const changes = selectChangedFields({initialValues, values});
  return store.saveRecord(COLLECTION, requestId, changes);
}

/** Adds an update, or replaces the text of `updateId` and keeps its date. */
function savePrayerUpdate(
  store,
  {requestId, updateId = createRecordId(), text, now},
) {
  return store.updateRecord(COLLECTION, requestId, ({updates}) => ({
    updates: {
      [updateId]: {text, createdAt: updates?.[updateId]?.createdAt ?? now},
    },
  }));
}

/** Queries the member's undeleted requests of every status, in no particular order. */
export function usePrayerRequests(options) {
  return useRecords(COLLECTION, options);
}

/** Queries one request; `data` is null when it is absent or deleted. */
export function usePrayerRequest(requestId) {
  return useRecord(COLLECTION, requestId);
}

export function useRecentlyDeletedPrayerRequests() {
  return useRecentlyDeletedRecords(COLLECTION);
}

/** Returns a mutation whose variables are `{values}`, plus `requestId` and `initialValues` for an edit. */
export function useSavePrayerRequest() {
  const {clock} = useServices();
  const {userId} = useSession();
  return useStoreMutation((store, {requestId, initialValues, values}) =>
    requestId
      ? editPrayerRequest(store, {requestId, initialValues, values})
      : createPrayerRequest(store, {values, userId, now: clock.getNow()}),
  );
}

/** Returns a mutation whose variables are `{requestId, text}`, plus `updateId` for an edit. */
export function useSavePrayerUpdate() {
  const {clock} = useServices();
  return useStoreMutation((store, update) =>
    savePrayerUpdate(store, {...update, now: clock.getNow()}),
  );
}

/** Returns a mutation whose variables are `{requestId, updateId}`. */
export function useDeletePrayerUpdate() {
  return useStoreMutation((store, {requestId, updateId}) =>
    store.saveRecord(COLLECTION, requestId, {updates: {[updateId]: null}}),
  );
}

/** Returns a mutation whose variables are `{requestId, answerNote}`. */
export function useAnswerPrayerRequest() {
  const {clock} = useServices();
  return useStoreMutation((store, {requestId, answerNote}) =>
    store.updateRecord(COLLECTION, requestId, (request) =>
      buildAnswerChanges({request, answerNote, now: clock.getNow()}),
    ),
  );
}

export function useReopenPrayerRequest() {
  return useStoreMutation((store, requestId) =>
    store.updateRecord(COLLECTION, requestId, buildReopenChanges),
  );
}

export function useArchivePrayerRequest() {
  return useStoreMutation((store, requestId) =>
    store.saveRecord(COLLECTION, requestId, {status: 'archived'}),
  );
}

export function useUnarchivePrayerRequest() {
  return useStoreMutation((store, requestId) =>
    store.updateRecord(COLLECTION, requestId, buildUnarchiveChanges),
  );
}

export function useDeletePrayerRequest() {
  return useStoreMutation((store, requestId) =>
    store.deleteRecord(COLLECTION, requestId),
  );
}

export function useRestorePrayerRequest() {
  return useStoreMutation((store, requestId) =>
    store.restoreRecord(COLLECTION, requestId),
  );
}
