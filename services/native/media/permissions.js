import {VisionCamera} from 'react-native-vision-camera';

/** Resolves, without a prompt, whether `name` (`camera` or `microphone`) is allowed. */
export async function hasPermission(name) {
  const status =
    name === 'camera'
      ? VisionCamera.cameraPermissionStatus
      : VisionCamera.microphonePermissionStatus;
  return status === 'authorized';
}

/** Shows the system prompt if needed, and resolves whether `name` is allowed. */
export async function requestPermission(name) {
  if (await hasPermission(name)) {
    return true;
  }
  return name === 'camera'
    ? VisionCamera.requestCameraPermission()
    : VisionCamera.requestMicrophonePermission();
}
