export const SCHEDULES = ['daily', 'weekdays', 'custom'];

/** The weekdays (0 is Sunday) of each schedule other than `custom`. */
export const PRESET_DAYS = {
  daily: [0, 1, 2, 3, 4, 5, 6],
  weekdays: [1, 2, 3, 4, 5],
};

export function areSameDays(days, otherDays) {
  return (
    days.length === otherDays.length &&
    days.every((weekday) => otherDays.includes(weekday))
  );
}

/** Returns the schedule that describes `days`. */
export function getSchedule(days) {
  const preset = Object.keys(PRESET_DAYS).find((schedule) =>
    areSameDays(PRESET_DAYS[schedule], days),
  );
  return preset ?? 'custom';
}
