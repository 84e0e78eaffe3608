import {getProgress, listLatestAttempts} from './enrollment';

/** Returns the challenge as it was when the member joined. */
function getEnrolledChallenge(enrollment, publishedChallenge) {
  const {challengeId, title, discipline, caution, tasks} = enrollment;
  const summary = publishedChallenge?.summary ?? '';
  return {id: challengeId, title, discipline, caution, tasks, summary};
}

function isActive({progress}) {
  return progress?.status === 'active';
}

function compareEntries(first, second) {
  return (
    Number(isActive(second)) - Number(isActive(first)) ||
    first.tasks.length - second.tasks.length ||
    (first.id < second.id ? -1 : 1)
  );
}

/**
 * Returns the member's view of every challenge: active ones first, then the
 * shortest. An enrolled entry has the enrollment's copy of the challenge, plus
 * `enrollment` and `progress`, and stays listed after it is unpublished.
 */
export function createCatalog({challenges, enrollments, today}) {
  const entriesById = new Map(
    challenges.map((challenge) => [challenge.id, challenge]),
  );
  for (const enrollment of listLatestAttempts(enrollments)) {
    const {challengeId} = enrollment;
    entriesById.set(challengeId, {
      ...getEnrolledChallenge(enrollment, entriesById.get(challengeId)),
      enrollment,
      progress: getProgress(enrollment, today),
    });
  }
  return [...entriesById.values()].sort(compareEntries);
}
