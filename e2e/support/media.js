import {expect} from '@playwright/test';
import {adminFirestore} from '../../dev/seed/admin.mjs';
import {mediaBucket} from '../../dev/seed/media.mjs';
import {createMember} from '../../dev/seed/members.mjs';
import {tapButton} from './account';
import {signInAt} from './signIn';

/** Signs a new member in, with the given device permissions, and opens `path`. */
export async function openAsNewMember(
  page,
  path,
  permissions = ['camera', 'microphone'],
) {
  const member = await createMember();
  await page.context().grantPermissions(permissions);
  await signInAt(page, member, path);
  return member;
}

/** Taps `buttonName` and answers the picker with files of `__tests__/fixtures/media/`. */
export async function pickFixtures(page, fileNames, buttonName = 'Photos') {
  const chooser = page.waitForEvent('filechooser');
  await tapButton(page, buttonName);
  await (
    await chooser
  ).setFiles(fileNames.map((name) => `__tests__/fixtures/media/${name}`));
}

export function waitForRecording(page, minSeconds) {
  return page
    .getByText(new RegExp(`^0:(0[${minSeconds}-9]|[1-5]\\d) of`))
    .waitFor();
}

/** Waits for the member's first stored file of `kind`, and resolves its path and content. */
export async function readStoredFile({uid}, kind) {
  const query = adminFirestore
    .collection('media')
    .where('ownerId', '==', uid)
    .where('kind', '==', kind)
    .where('status', '==', 'stored');
  await expect
    .poll(async () => (await query.get()).empty, {timeout: 60_000})
    .toBe(false);
  const storagePath = (await query.get()).docs[0].get('storagePath');
  const response = await fetch(await mediaBucket.signDownloadUrl(storagePath));
  return {storagePath, content: Buffer.from(await response.arrayBuffer())};
}

/** Answers `signMediaUpload` with the refusal `reason`. */
export function refuseUploads(page, reason) {
  return page.route(/signMediaUpload/, (route) =>
    route.fulfill({
      status: 400,
      json: {
        error: {
          status: 'FAILED_PRECONDITION',
          message: 'Refused',
          details: {reason},
        },
      },
    }),
  );
}
