import {z} from 'zod';

import {DAY_MS} from './durations.js';

export const GROUP_TYPES = [
  'study',
  'church',
  'ministry',
  'family',
  'accountability',
];
export const GROUP_ROLES = ['host', 'cohost', 'member'];
export const MODERATOR_ROLES = ['host', 'cohost'];
export const MAX_GROUP_NAME_LENGTH = 60;
export const MAX_GROUP_DESCRIPTION_LENGTH = 500;
export const HANDOFF_DURATION_DAYS = 7;

const HANDOFF_DURATION_MS = HANDOFF_DURATION_DAYS * DAY_MS;

/** Shared by the form and the server. Error messages are translation keys. */
export const groupDetailsSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, 'groups.editor.nameRequired')
    .max(MAX_GROUP_NAME_LENGTH, 'groups.editor.tooLong'),
  type: z.enum(GROUP_TYPES),
  description: z
    .string()
    .trim()
    .max(MAX_GROUP_DESCRIPTION_LENGTH, 'groups.editor.tooLong'),
});

export function isModerator(role) {
  return MODERATOR_ROLES.includes(role);
}

/** A role removes and bans only the roles after it in `GROUP_ROLES`. */
export function canRemoveMember(actorRole, targetRole) {
  return GROUP_ROLES.indexOf(actorRole) < GROUP_ROLES.indexOf(targetRole);
}

export function getHandoffExpiry(handoff) {
  return handoff.createdAt + HANDOFF_DURATION_MS;
}

/** An expired offer keeps the status `pending` until the next offer cancels it. */
export function isHandoffOpen(handoff, now) {
  return handoff.status === 'pending' && now < getHandoffExpiry(handoff);
}
