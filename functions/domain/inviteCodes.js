import {z} from 'zod';

/** Omits 0, O, 1, I and L, and one each of 8/B, 5/S, 2/Z, 6/G and U/V. */
export const INVITE_CODE_ALPHABET = 'ABCDEFHJKMNPQRTVWXY2345679';
export const INVITE_CODE_LENGTH = 8;

const LINK_PATTERN = /join\/([\w-]+)/i;

/** Returns the code in `text`: a code in any case or spacing, or a message with an invite link. */
function normalizeInviteCode(text) {
  const code = LINK_PATTERN.exec(text)?.[1] ?? text;
  return code.toUpperCase().replace(/[^A-Z0-9]/g, '');
}

/** Shared by the form and the server. The error message is a translation key. */
export const inviteSchema = z.object({
  inviteCode: z
    .string()
    .overwrite(normalizeInviteCode)
    .length(INVITE_CODE_LENGTH, 'groups.join.invalidCode'),
});

export function formatInviteCode(inviteCode) {
  const middleIndex = INVITE_CODE_LENGTH / 2;
  return `${inviteCode.slice(0, middleIndex)}-${inviteCode.slice(middleIndex)}`;
}

export function createInviteLink(inviteCode) {
  return `streamside://join/${formatInviteCode(inviteCode)}`;
}
