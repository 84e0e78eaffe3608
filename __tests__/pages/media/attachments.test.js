import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {Linking} from 'react-native';

import {createMember} from '../../../dev/seed/members.mjs';
import {setAppState, trackAppStateListeners} from '../../support/appState';
import {
  createPhotoSource,
  createVideoSource,
  readMediaFixture,
} from '../../support/media';
import {renderApp} from '../../support/renderApp';

let files;
let media;

beforeAll(() => trackAppStateListeners());

beforeEach(async () => {
  const member = await createMember();
  ({files, media} = await renderApp({member, path: 'journal/edit'}));
});

async function pressEnabledButton(name) {
  const button = await screen.findByRole('button', {name, disabled: false});
  await act(async () => fireEvent.press(button));
}

async function recordVoice(elapsedSec) {
  await pressEnabledButton('Voice note');
  await waitFor(() => expect(media.recording).not.toBeNull());
  await act(async () => media.recording.onSample({elapsedSec, decibels: -20}));
}

async function attachVoiceNote(durationSec) {
  await recordVoice(durationSec);
  await pressEnabledButton('Stop and attach');
  await screen.findByText(`0:${durationSec}`);
}

async function selectVideoMode() {
  await pressEnabledButton('Camera');
  const option = await screen.findByText('Video');
  await act(async () => fireEvent.press(option));
}

test('a refused file names the limit, and the other files are added', async () => {
  media.videoDurationSec = 125;
  media.pickedSources = [createVideoSource(files), createPhotoSource(files)];

  await pressEnabledButton('Photos');

  expect(await screen.findByText(/up to 2 minutes long/)).toBeOnTheScreen();
  await pressEnabledButton('OK');
  expect(screen.getByRole('button', {name: 'Photo'})).toBeOnTheScreen();
});

test('a voice note stops at five minutes and is attached', async () => {
  await recordVoice(300.1);

  expect(await screen.findByText('5:00')).toBeOnTheScreen();
  expect(media.recording).toBeNull();
});

test('leaving the app attaches the voice note so far', async () => {
  await recordVoice(42);

  await setAppState('background');

  expect(await screen.findByText('0:42')).toBeOnTheScreen();
});

test('a discarded voice note leaves no file', async () => {
  await recordVoice(42);

  await pressEnabledButton('Close');
  await pressEnabledButton('Discard');

  expect(media.recording).toBeNull();
  expect(files.contents.size).toBe(0);
});

test('a screen reader seeks in steps of five seconds', async () => {
  await attachVoiceNote(42);
  await pressEnabledButton('Play voice note');

  fireEvent(screen.getByRole('slider'), 'accessibilityAction', {
    nativeEvent: {actionName: 'increment'},
  });

  expect(media.playback.startSec).toBe(5);
});

test('opening the recorder pauses playback', async () => {
  await attachVoiceNote(42);
  await pressEnabledButton('Play voice note');

  await pressEnabledButton('Voice note');

  expect(media.playback).toBeNull();
});

test('leaving the app attaches the video so far', async () => {
  media.videoBytes = readMediaFixture('located.mp4');
  await selectVideoMode();
  await pressEnabledButton('Start recording');

  await setAppState('background');

  expect(
    await screen.findByRole('button', {name: 'Video, 0:03'}),
  ).toBeOnTheScreen();
});

test('a denied microphone offers Settings in the video mode', async () => {
  media.deniedPermissions = ['microphone'];
  await selectVideoMode();

  await pressEnabledButton('Open Settings');

  expect(Linking.openSettings).toHaveBeenCalled();
});

test('the camera opens on return from allowing it in Settings', async () => {
  media.deniedPermissions = ['camera'];
  await pressEnabledButton('Camera');
  await screen.findByText('Allow the camera');

  media.deniedPermissions = [];
  await setAppState('active');

  expect(await screen.findByRole('button', {name: 'Take photo'})).toBeEnabled();
});
