import {mediaBucket} from '../dev/seed/media.mjs';
import {expect, goOffline, goOnline, signIn, test} from './support';
import {tapButton} from './support/account';
import {
  openAsNewMember,
  pickFixtures,
  readStoredFile,
  refuseUploads,
  waitForRecording,
} from './support/media';

async function chooseProfilePhoto(page) {
  await page.getByTestId('settings.photo').tap();
  await pickFixtures(page, ['located.jpg'], 'Choose from your library');
}

function getAvatarImage(page) {
  return page.getByTestId('avatar.photo').last().locator('img');
}

function countLocalFiles(page) {
  return page.evaluate(async () => {
    const cache = await window.caches.open('documents');
    return (await cache.keys()).length;
  });
}

test('a profile photo reaches a second device, upright and scaled down', async ({
  page,
  openDevice,
}) => {
  const member = await openAsNewMember(page, '/settings');
  await chooseProfilePhoto(page);
  await readStoredFile(member, 'image');

  const secondPage = await openDevice();
  await signIn(secondPage, member);

  await expect(getAvatarImage(secondPage)).toHaveJSProperty(
    'naturalWidth',
    512,
  );
  await expect(getAvatarImage(secondPage)).toHaveJSProperty(
    'naturalHeight',
    341,
  );
});

test('replacing the profile photo deletes the previous file', async ({
  page,
}) => {
  const member = await openAsNewMember(page, '/settings');
  await chooseProfilePhoto(page);
  const {storagePath} = await readStoredFile(member, 'image');

  await page.getByTestId('settings.photo').tap();
  await tapButton(page, 'Take a photo');
  await tapButton(page, 'Take photo');

  await expect.poll(() => mediaBucket.getObjectSize(storagePath)).toBeNull();
});

test('a photo added offline survives a restart and uploads on reconnection', async ({
  page,
}) => {
  const member = await openAsNewMember(page, '/settings');
  await goOffline(page);
  await chooseProfilePhoto(page);
  const marker = page.getByText('Saved on this phone · will retry');
  await expect(marker).toBeVisible();

  await page.reload();
  await expect(marker).toBeVisible();
  await goOnline(page);

  await readStoredFile(member, 'image');
  await expect(marker).toBeHidden();
});

test('without a bucket the photo stays on the device until a warned sign-out', async ({
  page,
}) => {
  await openAsNewMember(page, '/settings');
  await refuseUploads(page, 'media-unconfigured');
  await chooseProfilePhoto(page);
  await expect(page.getByText('Only on this phone')).toBeVisible();
  expect(await countLocalFiles(page)).toBe(1);

  await tapButton(page, 'Sign out');
  await expect(
    page.getByText('1 photo or recording has not uploaded'),
  ).toBeVisible();
  await tapButton(page, 'Discard and sign out');

  await expect.poll(() => countLocalFiles(page)).toBe(0);
});

for (const [kind, fileName] of [
  ['image', 'located.jpg'],
  ['video', 'located.mp4'],
]) {
  test(`a stored ${kind} has no location metadata`, async ({page}) => {
    const member = await openAsNewMember(page, '/journal/edit');

    await pickFixtures(page, [fileName]);

    const {content} = await readStoredFile(member, kind);
    expect(content.toString('latin1')).not.toMatch(
      /Exif|Chicago|41\.8781|loci/,
    );
  });
}

test('a video from the camera plays in the viewer', async ({page}) => {
  await openAsNewMember(page, '/journal/edit');
  await tapButton(page, 'Camera');
  await page.getByText('Video', {exact: true}).tap();
  await tapButton(page, 'Start recording');
  await waitForRecording(page, 2);
  await tapButton(page, 'Stop recording');

  await tapButton(page, /^Video, 0:/);

  const video = page.getByTestId('mediaViewer').locator('video');
  await expect(video).toHaveJSProperty('ended', true);
});

test('a voice note plays from the position that was tapped', async ({page}) => {
  await openAsNewMember(page, '/journal/edit');
  await tapButton(page, 'Voice note');
  await waitForRecording(page, 3);
  await tapButton(page, 'Stop and attach');
  const slider = page.getByRole('slider');

  await slider.tap();
  await expect(slider).not.toHaveAttribute('aria-valuenow', '0');
  await tapButton(page, 'Play voice note');

  // The position returns to zero only when playback reaches the end.
  await expect(slider).toHaveAttribute('aria-valuenow', '0');
});
