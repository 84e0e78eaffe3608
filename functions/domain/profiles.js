import {z} from 'zod';

import {normalizeSearchText} from './searchText.js';

export const MAX_NAME_LENGTH = 60;
export const MIN_HANDLE_LENGTH = 3;
export const MAX_HANDLE_LENGTH = 20;
export const MIN_SEARCH_LENGTH = 2;
export const MAX_SEARCH_RESULT_COUNT = 20;

// Error messages are translation keys.
export const displayNameSchema = z
  .string()
  .trim()
  .min(1, 'account.errors.nameRequired')
  // firestore.rules counts UTF-16 code units.
  .refine(
    (name) => name.length <= MAX_NAME_LENGTH,
    'account.errors.nameTooLong',
  );

export const handleSchema = z
  .string()
  .trim()
  .toLowerCase()
  .overwrite((handle) => handle.replace(/^@/, ''))
  .min(MIN_HANDLE_LENGTH, 'profiles.editor.handleLength')
  .max(MAX_HANDLE_LENGTH, 'profiles.editor.handleLength')
  .regex(/^[a-z0-9_]+$/, 'profiles.editor.handleCharacters')
  .regex(/^[^_]/, 'profiles.editor.handleStart');

export const profileSchema = z.object({
  displayName: displayNameSchema,
  handle: handleSchema,
  isFindable: z.boolean(),
});

/** Returns the distinct normalized words of a name or a search text. */
export function listNameWords(text) {
  return [...new Set(normalizeSearchText(text).split(' ').filter(Boolean))];
}

/** Returns whether `user`, the member's own record, has a change that their public profile lacks. */
export function isProfileStale({
  profile,
  displayName,
  avatarUrl = null,
  isFindable = false,
}) {
  return (
    Boolean(profile) &&
    (displayName !== (profile.refusedName ?? profile.displayName) ||
      avatarUrl !== profile.avatarUrl ||
      isFindable !== profile.isFindable)
  );
}
