/** Returns the fields of an open, one-time reminder, with `overrides` applied. */
export function createReminderFields(overrides) {
  return {
    title: 'Call Grandma',
    dueAt: '2027-01-22T09:30',
    repeat: 'once',
    days: [5],
    priority: 'normal',
    linkType: 'none',
    linkId: null,
    done: false,
    doneOn: null,
    doneThrough: null,
    snoozedUntil: null,
    ...overrides,
  };
}

/** Returns one reminder per set of fields, with the IDs `reminder1`, `reminder2` and so on. */
export function createReminders(definitions) {
  return definitions.map((fields, index) =>
    createReminderFields({id: `reminder${index + 1}`, ...fields}),
  );
}
