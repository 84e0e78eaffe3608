import {createFeatureCapture, goOffline, test} from '../support';
import {tapButton} from '../support/account';
import {
  openAsNewMember,
  pickFixtures,
  refuseUploads,
  waitForRecording,
} from '../support/media';

const captureWhenVisible = createFeatureCapture('media');

test('capturing', async ({page}) => {
  await openAsNewMember(page, '/journal/edit');
  await tapButton(page, 'Camera');
  await page.getByTestId('camera.shutter').tap({trial: true});
  await captureWhenVisible(page, 'Video', 'camera');
  await page.getByText('Video', {exact: true}).tap();
  await tapButton(page, 'Start recording');
  await captureWhenVisible(page, 'of 2:00', 'camera-recording');
  await tapButton(page, 'Close');
  await captureWhenVisible(page, 'Keep recording', 'discard');
  await tapButton(page, 'Discard');
  await tapButton(page, 'Voice note');
  await waitForRecording(page, 2);
  await captureWhenVisible(page, 'Stop and attach', 'recorder');
});

test('attachments', async ({page}) => {
  await openAsNewMember(page, '/journal/edit');
  await refuseUploads(page, 'quota-exceeded');
  await pickFixtures(page, [
    'located.jpg',
    'located.mp4',
    'located.jpg',
    'overlong.mp4',
    'located.webm',
  ]);
  await captureWhenVisible(page, 'weren’t added', 'refused');
  await tapButton(page, 'OK');
  await tapButton(page, 'Voice note');
  await waitForRecording(page, 3);
  await tapButton(page, 'Stop and attach');
  await page.getByRole('slider').tap();
  await captureWhenVisible(page, '2 GB is full', 'list');
  await page.getByRole('button', {name: 'Photo', exact: true}).first().tap();
  await captureWhenVisible(page, '1 of 3', 'viewer');
  await page.getByRole('img', {name: 'Photo'}).dblclick();
  await captureWhenVisible(page, '1 of 3', 'viewer-zoomed');
  await tapButton(page, 'Next');
  await captureWhenVisible(page, '2 of 3', 'viewer-video');
  await tapButton(page, 'Close');
  await tapButton(page, 'Remove video');
  await captureWhenVisible(page, 'Remove this video?', 'remove');
  await tapButton(page, 'Cancel');

  await page.evaluate(() => window.caches.delete('documents'));
  await goOffline(page);
  await page.reload();
  await tapButton(page, 'Play voice note');
  await captureWhenVisible(page, 'can’t play yet', 'unavailable');
  await tapButton(page, /^Video/);
  await captureWhenVisible(page, '2 of 3', 'viewer-offline');
});

test('denied permissions', async ({page}) => {
  await openAsNewMember(page, '/journal/edit', []);
  await tapButton(page, 'Camera');
  await captureWhenVisible(page, 'Allow the camera', 'camera-denied');
  await tapButton(page, 'Close');
  await tapButton(page, 'Voice note');
  await captureWhenVisible(page, 'Allow the microphone', 'microphone-denied');
});

test('the profile photo', async ({page}) => {
  await openAsNewMember(page, '/settings');
  await refuseUploads(page, 'media-unconfigured');
  await page.getByTestId('settings.photo').tap();
  await pickFixtures(page, ['located.jpg'], 'Choose from your library');
  await captureWhenVisible(page, 'Only on this phone', 'profile');
  await page.getByTestId('settings.photo').tap();
  await captureWhenVisible(page, 'Remove photo', 'profile-menu');
});
