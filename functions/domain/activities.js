export const MAX_ACTIVITY_TEXT_LENGTH = 1000;
export const ENCOURAGEMENT_PHRASES = [
  'cheering',
  'praying',
  'thankful',
  'together',
];

/** The kinds of friendship to which a habit can be shown. */
export const PARTNER_KINDS = ['mentor', 'accountability'];
export const SHARED_HABIT_DAY_COUNT = 28;

export function getAnswerActivityId(requestId) {
  return `answer-${requestId}`;
}

export function getHabitActivityId(habitId) {
  return `habit-${habitId}`;
}

/** The ID of a milestone is this prefix and its day count. */
export function getMilestoneIdPrefix(habitId) {
  return `milestone-${habitId}-`;
}

/** `friendKind` is the reader's friendship with the owner, or undefined without one. */
export function isInActivityAudience({activity, userId, friendKind}) {
  return activity.kind === 'habit'
    ? PARTNER_KINDS.includes(friendKind) &&
        activity.audienceIds.includes(userId)
    : Boolean(friendKind);
}
