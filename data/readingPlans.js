import {listPlanDays} from '../logic/readingPlans/planDays';
import {useServices} from '../services/ServicesContext';
import {useToday} from './localTime';
import {createRecordId} from './sync/recordId';
import {useRecord, useRecords, useStoreMutation} from './sync/storeHooks';

function createEntry(plan) {
  return plan && {plan, days: listPlanDays(plan)};
}

function createEntries(plans) {
  return plans
    .map(createEntry)
    .sort((first, second) => first.plan.createdAt - second.plan.createdAt);
}

/** Queries `{plan, days}` for each undeleted plan, oldest first. */
export function useReadingPlans() {
  return useRecords('readingPlans', {select: createEntries});
}

/** Queries `{plan, days}`; `data` is null when the plan is absent or deleted. */
export function useReadingPlan(planId) {
  return useRecord('readingPlans', planId, {select: createEntry});
}

/** Returns a mutation whose variable is the result of `buildNewPlan`. */
export function useCreateReadingPlan() {
  const {clock} = useServices();
  return useStoreMutation((store, fields) =>
    store.saveRecord('readingPlans', createRecordId(), {
      ...fields,
      createdAt: clock.getNow(),
    }),
  );
}

/** Returns a mutation whose variable is the changed fields. */
export function useUpdateReadingPlan(planId) {
  return useStoreMutation((store, changes) =>
    store.saveRecord('readingPlans', planId, changes),
  );
}

/** Returns a mutation whose variables are `{dayId, isRead}`. */
export function useSetDayRead(planId) {
  const today = useToday();
  return useStoreMutation((store, {dayId, isRead}) =>
    store.saveRecord('readingPlans', planId, {
      readDates: {[dayId]: isRead ? today : null},
    }),
  );
}

export function useDeleteReadingPlan(planId) {
  return useStoreMutation((store) =>
    store.deleteRecord('readingPlans', planId),
  );
}

export function useRestoreReadingPlan(planId) {
  return useStoreMutation((store) =>
    store.restoreRecord('readingPlans', planId),
  );
}
