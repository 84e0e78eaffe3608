import {Linking} from 'react-native';

/** Each library is loaded on first use, which keeps it out of the app's start. */
export const media = {
  getCameraView: () => require('./CameraView').CameraView,
  getVideoPlayer: () => require('../../VideoPlayer').VideoPlayer,
  hasPermission: (name) => require('./permissions').hasPermission(name),
  requestPermission: (name) => require('./permissions').requestPermission(name),
  openSettings: () => Linking.openSettings(),
  pickMedia: (options) => require('../../mediaPicker').pickMedia(options),
  scaleImage: (uri, maxDimension) =>
    require('./scaleImage').scaleImage(uri, maxDimension),
  readVideo: (uri, posterDimension) =>
    require('./readVideo').readVideo(uri, posterDimension),
  startRecording: (onSample) => require('./sound').startRecording(onSample),
  startPlayback: (options) => require('./sound').startPlayback(options),
};
