import {useEffect, useImperativeHandle} from 'react';
import {Linking, View} from 'react-native';

import {fitSize} from '../../logic/media/imageSize';

const SENSOR_SIZE = {width: 4000, height: 3000};
const CAPTURED_BYTES = [1, 2, 3];

/**
 * Returns a `media` service over `createFakeFiles()`. A test sets `pickedSources`,
 * `deniedPermissions` and `videoDurationSec`, and drives `recording` and `playback`.
 */
export function createFakeMedia(files) {
  const captureFile = () => files.addTemporaryFile(CAPTURED_BYTES);

  function CameraView({ref, onReady}) {
    useEffect(() => onReady(), [onReady]);
    useImperativeHandle(ref, () => ({
      takePhoto: async () => captureFile(),
      async startVideo({onFinish}) {
        let isRecording = true;
        return () => {
          if (isRecording) {
            isRecording = false;
            onFinish(files.addTemporaryFile(media.videoBytes));
          }
        };
      },
    }));
    return null;
  }

  const media = {
    deniedPermissions: [],
    pickedSources: [],
    videoBytes: [],
    videoDurationSec: 3,
    recording: null,
    playback: null,
    getCameraView: () => CameraView,
    getVideoPlayer: () => View,
    hasPermission: async (name) => !media.deniedPermissions.includes(name),
    requestPermission: (name) => media.hasPermission(name),
    openSettings: () => Linking.openSettings(),
    pickMedia: async () => media.pickedSources.splice(0),
    scaleImage: async (uri, maxDimension) => ({
      uri: files.addTemporaryFile(files.contents.get(uri)),
      ...fitSize(SENSOR_SIZE, maxDimension),
    }),
    readVideo: async (_uri, posterDimension) => ({
      durationSec: media.videoDurationSec,
      poster: {uri: captureFile(), ...fitSize(SENSOR_SIZE, posterDimension)},
    }),
    async startRecording(onSample) {
      media.recording = {onSample};
      return async () => {
        media.recording = null;
        return captureFile();
      };
    },
    startPlayback(playback) {
      media.playback = playback;
      return () => {
        media.playback = null;
      };
    },
  };
  return media;
}
