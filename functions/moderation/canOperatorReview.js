/** A moderator never reviews a report about themselves. */
export function canOperatorReview({claims, userId, report}) {
  return (
    claims?.moderator === true &&
    report?.queue === 'operator' &&
    report.reportedUserId !== userId
  );
}
