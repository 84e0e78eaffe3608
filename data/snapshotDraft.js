/**
 * The unfinished Snapshot: `{answers, resultId}`. The result's ID is assigned
 * with the first answer, so a repeated submission writes the same record.
 */
import {createSnapshotResult} from '../logic/snapshot/scores';
import {
  getResumeIndex,
  getStatementPosition,
} from '../logic/snapshot/statements';
import {deleteDraft, useDraft} from './drafts';
import {createRecordId} from './sync/recordId';

const DRAFT_ID = 'snapshot';

export function useSnapshotDraft() {
  return useDraft(DRAFT_ID);
}

/** Returns the `{number, total}` of the statement to resume at, or null without a draft. */
export function useResumePosition() {
  const {data: draft} = useSnapshotDraft();
  return draft ? getStatementPosition(getResumeIndex(draft.answers)) : null;
}

/** Saves `answer` for the statement at `index`, and resolves to the draft. */
export function saveSnapshotAnswer(store, {index, answer}) {
  return store.updateRecord('drafts', DRAFT_ID, (draft) => {
    const answers = [...(draft.answers ?? [])];
    answers[index] = answer;
    return {answers, resultId: draft.resultId ?? createRecordId()};
  });
}

/** Saves the result of a complete `draft`, then deletes the draft. */
export async function submitSnapshot(store, {draft, takenAt}) {
  const result = createSnapshotResult({answers: draft.answers, takenAt});
  await store.saveRecord('snapshotResults', draft.resultId, result);
  await deleteDraft(store, DRAFT_ID);
}
