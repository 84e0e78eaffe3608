import {randomInt} from 'node:crypto';

import {
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
} from '../domain/inviteCodes.js';
import {queryGroupByInviteCode} from './groupReferences.js';

/** Resolves a random code that no group has. */
export async function generateInviteCode(firestore) {
  const inviteCode = Array.from(
    {length: INVITE_CODE_LENGTH},
    () => INVITE_CODE_ALPHABET[randomInt(INVITE_CODE_ALPHABET.length)],
  ).join('');
  const groups = await queryGroupByInviteCode(firestore, inviteCode).get();
  return groups.empty ? inviteCode : generateInviteCode(firestore);
}
