import {render} from '@testing-library/react-native';
import {ImageManipulator} from 'expo-image-manipulator';
import {launchImageLibraryAsync} from 'expo-image-picker';
import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake';
import {createVideoPlayer} from 'expo-video';
import {createRef} from 'react';
import {Sound} from 'react-native-nitro-sound';
import {
  usePhotoOutput,
  useVideoOutput,
  VisionCamera,
} from 'react-native-vision-camera';

import {media} from '../../../services/native/media/media';
import {waitUntil} from '../../support/waitUntil';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: {manipulate: jest.fn()},
  SaveFormat: {JPEG: 'jpeg'},
}));
jest.mock('expo-image-picker', () => ({launchImageLibraryAsync: jest.fn()}));
jest.mock('expo-keep-awake');
jest.mock('expo-video', () => ({createVideoPlayer: jest.fn()}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/Caches',
}));
jest.mock('react-native-nitro-sound', () => ({
  Sound: {
    addPlayBackListener: jest.fn(),
    addPlaybackEndListener: jest.fn(),
    addRecordBackListener: jest.fn(),
    removeRecordBackListener: jest.fn(),
    seekToPlayer: jest.fn(),
    setSubscriptionDuration: jest.fn(),
    startPlayer: jest.fn(),
    startRecorder: jest.fn(),
    stopRecorder: jest.fn(),
  },
}));
jest.mock('react-native-vision-camera', () => ({
  Camera: () => null,
  CommonResolutions: {},
  usePhotoOutput: jest.fn(),
  useVideoOutput: jest.fn(),
  VisionCamera: {
    cameraPermissionStatus: 'authorized',
    microphonePermissionStatus: 'not-determined',
    requestMicrophonePermission: jest.fn(),
  },
}));

function mockImage(originalSize) {
  let size = originalSize;
  const context = {
    release: jest.fn(),
    resize(newSize) {
      size = newSize;
      return context;
    },
    renderAsync: async () => ({
      ...size,
      release: jest.fn(),
      saveAsync: async ({format}) => ({...size, uri: `file:///1.${format}`}),
    }),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
}

function mockPlayer(eventName, payload) {
  const listeners = {};
  const player = {
    addListener: (name, listener) =>
      Object.assign(listeners, {[name]: listener}),
    replaceAsync: async () => listeners[eventName](payload),
    generateThumbnailsAsync: async () => ['frame'],
    release: jest.fn(),
  };
  createVideoPlayer.mockReturnValue(player);
  return player;
}

function renderCamera() {
  const CameraView = media.getCameraView();
  const ref = createRef();
  render(<CameraView ref={ref} />);
  return ref.current;
}

test('scaleImage saves a JPEG in proportion', async () => {
  mockImage({width: 3000, height: 4000});

  expect(await media.scaleImage('file:///1.heic', 1000)).toEqual({
    uri: 'file:///1.jpeg',
    width: 750,
    height: 1000,
  });
});

test('readVideo resolves the duration and a poster', async () => {
  mockImage({width: 1920, height: 1080});
  mockPlayer('sourceLoad', {videoSource: {}, duration: 12.5});

  expect(await media.readVideo('file:///1.mp4', 960)).toMatchObject({
    durationSec: 12.5,
    poster: {width: 960, height: 540},
  });
});

test('readVideo rejects a damaged file and releases the player', async () => {
  const player = mockPlayer('statusChange', {error: {message: 'Source error'}});

  await expect(media.readVideo('file:///1.mp4', 960)).rejects.toThrow(
    'Source error',
  );
  expect(player.release).toHaveBeenCalled();
});

test('pickMedia resolves no source when the picker is cancelled', async () => {
  launchImageLibraryAsync.mockResolvedValue({canceled: true, assets: null});

  expect(await media.pickMedia({selectionLimit: 1})).toEqual([]);
});

test('requestPermission resolves false when the prompt is declined', async () => {
  VisionCamera.requestMicrophonePermission.mockResolvedValue(false);

  expect(await media.requestPermission('microphone')).toBe(false);
});

test('startRecording reports seconds and decibels', async () => {
  const onSample = jest.fn();
  await media.startRecording(onSample);

  const [listener] = Sound.addRecordBackListener.mock.lastCall;
  listener({currentPosition: 1500, currentMetering: -20});

  expect(onSample).toHaveBeenCalledWith({elapsedSec: 1.5, decibels: -20});
});

test('the screen stays awake until the recording stops', async () => {
  const stopRecording = await media.startRecording(jest.fn());
  const [tag] = activateKeepAwakeAsync.mock.lastCall;

  await stopRecording();

  expect(deactivateKeepAwake).toHaveBeenCalledWith(tag);
});

test('startPlayback seeks in milliseconds', async () => {
  media.startPlayback({uri: 'file:///1.m4a', startSec: 2.5});

  expect(await waitUntil(() => Sound.seekToPlayer.mock.lastCall)).toEqual([
    2500,
  ]);
});

test('takePhoto resolves a file URI', async () => {
  usePhotoOutput.mockReturnValue({
    capturePhotoToFile: async () => ({filePath: '/tmp/1.jpg'}),
  });

  expect(await renderCamera().takePhoto()).toBe('file:///tmp/1.jpg');
});

test('startVideo gives the duration limit to the native recorder', async () => {
  const createRecorder = jest.fn(async () => ({startRecording: jest.fn()}));
  useVideoOutput.mockReturnValue({createRecorder});

  await renderCamera().startVideo({maxDurationSec: 120});

  expect(createRecorder).toHaveBeenCalledWith({maxDuration: 120});
});
