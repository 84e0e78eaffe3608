import {DISCIPLINES} from '@streamside/functions/domain/disciplines';
import {z} from 'zod';

import {selectChangedFields} from '../forms/selectChangedFields';
import {createTextSchema} from '../forms/textSchema';
import {buildHistoryChanges, getLatestValue} from './history';
import {getDefaultLifeArea} from './lifeAreas';
import {areSameDays, getSchedule, PRESET_DAYS, SCHEDULES} from './schedules';

export const HABIT_DISCIPLINES = [...DISCIPLINES, 'custom'];
export const MAX_NAME_LENGTH = 60;
export const MAX_LIFE_AREA_LENGTH = 40;
export const MAX_TARGET = 10;

function getSelectedDays({schedule, days}) {
  return PRESET_DAYS[schedule] ?? days;
}

export const habitSchema = z
  .object({
    name: createTextSchema({
      maxLength: MAX_NAME_LENGTH,
      requiredKey: 'habits.errors.nameRequired',
      tooLongKey: 'habits.errors.tooLong',
    }),
    discipline: z.enum(HABIT_DISCIPLINES),
    lifeArea: createTextSchema({
      maxLength: MAX_LIFE_AREA_LENGTH,
      requiredKey: 'habits.errors.lifeAreaRequired',
      tooLongKey: 'habits.errors.tooLong',
    }),
    schedule: z.enum(SCHEDULES),
    days: z.array(z.int().min(0).max(6)),
    targetPerDay: z.int().min(1).max(MAX_TARGET),
    reminderTime: z.iso.time().nullable(),
  })
  .refine((values) => getSelectedDays(values).length > 0, {
    path: ['days'],
    error: 'habits.errors.daysRequired',
  });

/** Returns the form values of a new habit. `name` and `discipline` may come from a link. */
export function getNewHabitValues({name = '', discipline = DISCIPLINES[0]}) {
  return {
    name,
    discipline: HABIT_DISCIPLINES.includes(discipline) ? discipline : 'custom',
    lifeArea: getDefaultLifeArea(discipline),
    schedule: 'daily',
    days: [],
    targetPerDay: 1,
    reminderTime: null,
  };
}

export function getHabitValues(habit) {
  const days = getLatestValue(habit.scheduleHistory);
  return {
    name: habit.name,
    discipline: habit.discipline,
    lifeArea: habit.lifeArea,
    schedule: getSchedule(days),
    days,
    targetPerDay: getLatestValue(habit.targetHistory),
    reminderTime: habit.reminderTime ?? null,
  };
}

/** Returns the fields of a habit that starts `today`. */
export function buildNewHabit({values, now, today}) {
  const days = getSelectedDays(values);
  return {
    ...values,
    schedule: getSchedule(days),
    days,
    archived: false,
    createdAt: now,
    startDate: today,
    scheduleHistory: {[today]: days},
    targetHistory: {[today]: values.targetPerDay},
  };
}

/**
 * Returns only the fields in which `values` differs from `initialValues`. A new
 * schedule or target takes effect `today`, and earlier days keep theirs.
 */
export function buildHabitChanges({habit, initialValues, values, today}) {
  const {name, discipline, lifeArea, reminderTime} = values;
  const changes = selectChangedFields({
    initialValues,
    values: {name, discipline, lifeArea, reminderTime},
  });
  const days = getSelectedDays(values);
  if (!areSameDays(days, getSelectedDays(initialValues))) {
    changes.schedule = getSchedule(days);
    changes.days = days;
    changes.scheduleHistory = buildHistoryChanges(
      habit.scheduleHistory,
      today,
      days,
    );
  }
  if (values.targetPerDay !== initialValues.targetPerDay) {
    changes.targetPerDay = values.targetPerDay;
    changes.targetHistory = buildHistoryChanges(
      habit.targetHistory,
      today,
      values.targetPerDay,
    );
  }
  return changes;
}
