import {createCallable} from '../callable/createCallable.js';
import {removeGroupReminder, saveGroupReminder} from './groupReminders.js';
import {
  groupReminderIdsSchema,
  groupReminderSchema,
} from './groupReminderSchemas.js';

export function createGroupReminderFunctions({firestore}) {
  const dependencies = {firestore};
  return {
    saveGroupReminder: createCallable({
      schema: groupReminderSchema,
      handler: saveGroupReminder,
      dependencies,
    }),
    removeGroupReminder: createCallable({
      schema: groupReminderIdsSchema,
      handler: removeGroupReminder,
      dependencies,
    }),
  };
}
