import {readFile} from 'node:fs/promises';

import {adminFirestore} from '../../dev/seed/admin.mjs';
import {writeRecords} from '../../dev/seed/documents.mjs';
import {createTestGroup} from '../../dev/seed/groups.mjs';
import {createEntryRecord} from '../../dev/seed/journalRecords.mjs';
import {storeAttachment} from '../../dev/seed/media.mjs';
import {createMember} from '../../dev/seed/members.mjs';
import {suspendAccount} from '../../functions/moderation/suspensions.js';
import {fillCredentials, tapButton} from './account';

/** Writes a journal entry with a photo, and resolves the photo's `storagePath` and `content`. */
export async function writePhotoEntry(member, text) {
  const content = await readFile('dev/seed/media/walk.jpg');
  const photo = await storeAttachment(member.uid, {
    kind: 'image',
    content,
    width: 1200,
    height: 708,
  });
  await writeRecords(member.uid, {
    journalEntries: [
      createEntryRecord({text, attachments: {[photo.id]: photo}}),
    ],
  });
  return {storagePath: photo.storagePath, content};
}

/** Writes a group of `host` and a new member, Miriam. */
export async function createHostedGroup(host) {
  const successor = await createMember({
    user: {displayName: 'Miriam'},
    profile: true,
  });
  const group = await createTestGroup({
    hostId: host.uid,
    memberIds: [successor.uid],
  });
  return {group, successor};
}

export async function signInSuspended(page, member) {
  await suspendAccount({
    firestore: adminFirestore,
    userId: member.uid,
    reason: 'spam',
    now: Date.now(),
  });
  await page.goto('/sign-in');
  await fillCredentials(page, member);
  await tapButton(page, 'Sign in');
  await page.getByText('Your account is suspended', {exact: true}).waitFor();
}

export async function offerHosting(page) {
  await tapButton(page, 'Choose a new Host');
  await tapButton(page, /Miriam/);
  await tapButton(page, 'Send offer');
  await page.getByText(/Miriam can accept hosting until/).waitFor();
}

export function fillField(page, label, value) {
  return page.getByLabel(label, {exact: true}).fill(value);
}

export async function confirmDeletion(page, password) {
  await tapButton(page, 'Delete my account');
  await fillField(page, 'Current password', password);
  await tapButton(page, 'Delete forever');
}
