import {saveSnapshotAnswer} from '../../data/snapshotDraft';

/** Answers the first `answerCount` statements with 3, and returns the draft. */
export async function saveAnswers(store, answerCount) {
  let draft;
  for (let index = 0; index < answerCount; index += 1) {
    draft = await saveSnapshotAnswer(store, {index, answer: 3});
  }
  return draft;
}
