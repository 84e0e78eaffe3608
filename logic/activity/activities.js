import {
  getAnswerActivityId,
  getHabitActivityId,
  getMilestoneIdPrefix,
  MAX_ACTIVITY_TEXT_LENGTH,
} from '@streamside/functions/domain/activities';
import {z} from 'zod';

import {createTextSchema} from '../forms/textSchema';

const FIRST_YEAR_MILESTONES = [7, 14, 30, 50, 100, 200];
const YEAR_DAY_COUNT = 365;

/** Returns the greatest milestone that a streak of `streakLength` days has reached, or null. */
export function getMilestone(streakLength) {
  if (streakLength >= YEAR_DAY_COUNT) {
    return streakLength - (streakLength % YEAR_DAY_COUNT);
  }
  return (
    FIRST_YEAR_MILESTONES.findLast((dayCount) => dayCount <= streakLength) ??
    null
  );
}

export function createActivitySchema(kind) {
  return z.object({
    text: createTextSchema({
      maxLength: MAX_ACTIVITY_TEXT_LENGTH,
      requiredKey: kind === 'post' ? 'activity.editor.textRequired' : undefined,
      tooLongKey: 'activity.editor.tooLong',
    }),
  });
}

/** An activity about a habit or request has a fixed `id`, so sharing it again replaces it. */
function buildActivity(fields) {
  return {
    title: '',
    text: '',
    discipline: null,
    dayCount: null,
    habitId: null,
    audienceIds: [],
    ...fields,
  };
}

export function buildPostActivity(id) {
  return buildActivity({id, kind: 'post'});
}

export function buildMilestoneActivity({id, name, discipline}, dayCount) {
  return buildActivity({
    id: getMilestoneIdPrefix(id) + dayCount,
    kind: 'milestone',
    title: name,
    discipline,
    dayCount,
  });
}

export function buildAnswerActivity({id, title, answerNote = ''}) {
  return buildActivity({
    id: getAnswerActivityId(id),
    kind: 'answer',
    title,
    text: answerNote,
  });
}

export function buildHabitActivity({id, name, discipline}, audienceIds) {
  return buildActivity({
    id: getHabitActivityId(id),
    kind: 'habit',
    title: name,
    discipline,
    habitId: id,
    audienceIds,
  });
}
