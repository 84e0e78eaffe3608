/** Returns the first attempt at `challenge`, with its leading days completed on `dates`. */
export function createEnrollmentRecord(challenge, dates) {
  const {id, title, discipline, caution = '', tasks} = challenge;
  return {
    id: `${id}_1`,
    challengeId: id,
    attemptNumber: 1,
    title,
    discipline,
    caution,
    tasks,
    startDate: dates[0],
    status: dates.length === tasks.length ? 'completed' : 'active',
    completionDates: {...dates},
  };
}
