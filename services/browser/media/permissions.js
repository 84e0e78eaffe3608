import {stopStream} from './streams';

const CONSTRAINTS = {camera: {video: true}, microphone: {audio: true}};

export async function hasPermission(name) {
  const {state} = await navigator.permissions.query({name});
  return state === 'granted';
}

/** A browser prompts only when a device is opened. Rejects if there is no such device. */
export async function requestPermission(name) {
  try {
    stopStream(await navigator.mediaDevices.getUserMedia(CONSTRAINTS[name]));
    return true;
  } catch (error) {
    if (error.name === 'NotAllowedError') {
      return false;
    }
    throw error;
  }
}
