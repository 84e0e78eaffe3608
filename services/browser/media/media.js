import {pickMedia} from '../../mediaPicker';
import {readVideo, scaleImage} from './images';
import {hasPermission, requestPermission} from './permissions';
import {startPlayback, startRecording} from './sound';

export const media = {
  getCameraView: () => require('./CameraView').CameraView,
  getVideoPlayer: () => require('../../VideoPlayer').VideoPlayer,
  hasPermission,
  requestPermission,
  // A page cannot open the browser's settings.
  openSettings: null,
  pickMedia,
  scaleImage,
  readVideo,
  startRecording,
  startPlayback,
};
