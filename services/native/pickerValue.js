// The system pickers exchange Date objects in the device's time zone. A date is
// set at noon and a time on January 15, away from daylight saving transitions.

function padNumber(number) {
  return String(number).padStart(2, '0');
}

/** Converts 'YYYY-MM-DD' or 'HH:mm' to a Date, and an empty `value` to undefined. */
export function parsePickerValue(mode, value) {
  if (!value) {
    return undefined;
  }
  if (mode === 'time') {
    const [hour, minute] = value.split(':').map(Number);
    return new Date(new Date().getFullYear(), 0, 15, hour, minute);
  }
  const [year, month, day] = value.split('-').map(Number);
  return new Date(year, month - 1, day, 12);
}

/** Converts `date` to 'HH:mm' when `mode` is 'time', otherwise to 'YYYY-MM-DD'. */
export function formatPickerValue(mode, date) {
  if (mode === 'time') {
    return [date.getHours(), date.getMinutes()].map(padNumber).join(':');
  }
  return [date.getFullYear(), date.getMonth() + 1, date.getDate()]
    .map(padNumber)
    .join('-');
}
