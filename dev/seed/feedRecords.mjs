/** Returns the fields of a text post without `createdAt`, with `overrides` applied. */
export function createPostFields(overrides) {
  return {
    kind: 'post',
    title: '',
    body: 'See you on Tuesday',
    url: '',
    osis: '',
    attachments: [],
    pinned: false,
    isEdited: false,
    commenterIds: [],
    reactorIds: [],
    ...overrides,
  };
}

/** Returns the fields of a reminder for Tuesdays at 18:30 in Chicago, with `overrides` applied. */
export function createGroupReminderFields(overrides) {
  return {
    title: 'Supper and John 15',
    dueAt: '2027-01-05T18:30',
    timeZone: 'America/Chicago',
    repeat: 'weekly',
    days: [2],
    priority: 'normal',
    scheduledAt: 1,
    ...overrides,
  };
}
