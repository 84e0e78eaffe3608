/** `memberCount` is per group and includes the Host. `groupCount` includes subgroups. */
export const PLAN_LIMITS = {
  personal: {groupCount: 1, memberCount: 30, assistantRequestCount: 10},
  host: {groupCount: 10, memberCount: 150, assistantRequestCount: 40},
};

/** Returns the plan of the user document `user` at `now`. Without `planExpiresAt` it does not expire. */
export function getEffectivePlan(user, now) {
  const isActive = now < (user?.planExpiresAt ?? Infinity);
  return isActive && user?.plan ? user.plan : 'personal';
}

/** Returns the limits at `now`. An Organization's are `user.limits`, and default to the Host plan's. */
export function getPlanLimits(user, now) {
  const plan = getEffectivePlan(user, now);
  return plan === 'organization'
    ? {...PLAN_LIMITS.host, ...user.limits}
    : PLAN_LIMITS[plan];
}

export function canHostAnotherGroup({limits, hostedGroupCount}) {
  return hostedGroupCount < limits.groupCount;
}

/** After a plan expires, `hostedGroupCount` can exceed its limit; then no group admits a member. */
export function canAdmitMember({limits, hostedGroupCount, memberCount}) {
  return (
    hostedGroupCount <= limits.groupCount && memberCount < limits.memberCount
  );
}
