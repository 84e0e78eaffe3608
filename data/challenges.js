import {isLiveRecord} from '@streamside/functions/domain/records';
import {useMemo} from 'react';

import {createCatalog} from '../logic/challenges/catalog';
import {
  createEnrollment,
  getCompletionChanges,
  listLatestAttempts,
} from '../logic/challenges/enrollment';
import {useToday} from './localTime';
import {useRecords, useStoreMutation} from './sync/storeHooks';
import {useIsAwaitingRetry} from './sync/syncHooks';

const ENROLLMENTS = 'challengeEnrollments';

/**
 * Starts a new attempt at the catalog entry `challenge`, with the published
 * tasks if there are any. The previous attempt keeps its progress.
 */
async function startChallenge(store, {challenge, today}) {
  const published = await store.getRecord('challenges', challenge.id);
  const {id, ...fields} = createEnrollment({
    challenge: published && isLiveRecord(published) ? published : challenge,
    attemptNumber: (challenge.enrollment?.attemptNumber ?? 0) + 1,
    startDate: today,
  });
  await store.saveRecord(ENROLLMENTS, id, fields);
  if (challenge.progress?.status === 'active') {
    await setEnrollmentStatus(store, {
      enrollmentId: challenge.enrollment.id,
      status: 'left',
    });
  }
}

function setEnrollmentStatus(store, {enrollmentId, status}) {
  return store.saveRecord(ENROLLMENTS, enrollmentId, {status});
}

/** Completes a day on `date`, or undoes it when `date` is null. Returns the enrollment. */
function setCompletionDate(store, {enrollmentId, dayIndex, date}) {
  return store.updateRecord(ENROLLMENTS, enrollmentId, (enrollment) =>
    getCompletionChanges(enrollment, {dayIndex, date}),
  );
}

/** Queries the member's latest attempt at each challenge. */
export function useEnrollments() {
  return useRecords(ENROLLMENTS, {select: listLatestAttempts});
}

/** Returns the entries of `createCatalog`, or undefined during the read. */
export function useChallenges() {
  const today = useToday();
  const {data: challenges} = useRecords('challenges');
  const {data: enrollments} = useRecords(ENROLLMENTS);
  return useMemo(
    () =>
      challenges &&
      enrollments &&
      createCatalog({challenges, enrollments, today}),
    [challenges, enrollments, today],
  );
}

/** Returns one catalog entry: undefined during the read, null if there is none. */
export function useChallenge(challengeId) {
  const challenges = useChallenges();
  return challenges && (challenges.find(({id}) => id === challengeId) ?? null);
}

export function useStartChallenge() {
  const today = useToday();
  return useStoreMutation((store, challenge) =>
    startChallenge(store, {challenge, today}),
  );
}

export function useSetEnrollmentStatus() {
  return useStoreMutation(setEnrollmentStatus);
}

export function useSetCompletionDate() {
  return useStoreMutation(setCompletionDate);
}

export function useIsEnrollmentAwaitingRetry(enrollmentId) {
  return useIsAwaitingRetry(ENROLLMENTS, enrollmentId);
}
