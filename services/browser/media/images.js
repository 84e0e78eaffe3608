import {fitSize, JPEG_QUALITY} from '../../../logic/media/imageSize';

async function encodeJpeg(element, {width, height}) {
  const canvas = new window.OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(element, 0, 0, width, height);
  const blob = await canvas.convertToBlob({
    type: 'image/jpeg',
    quality: JPEG_QUALITY,
  });
  return {uri: URL.createObjectURL(blob), width, height};
}

export function captureFrame(video, maxDimension = Infinity) {
  const size = {width: video.videoWidth, height: video.videoHeight};
  return encodeJpeg(video, fitSize(size, maxDimension));
}

export async function scaleImage(uri, maxDimension) {
  const image = document.createElement('img');
  image.src = uri;
  await image.decode();
  return encodeJpeg(image, fitSize(image, maxDimension));
}

function waitForEvent(video, eventName) {
  return new Promise((resolve, reject) => {
    video.addEventListener(eventName, resolve, {once: true});
    video.onerror = () => reject(new Error(video.error.message));
  });
}

function seekVideo(video, positionSec) {
  video.currentTime = positionSec;
  return waitForEvent(video, 'seeked');
}

export async function readVideo(uri, posterDimension) {
  const video = document.createElement('video');
  video.src = uri;
  await waitForEvent(video, 'loadedmetadata');
  // A file from MediaRecorder reveals its duration only at its end.
  await seekVideo(video, Number.MAX_SAFE_INTEGER);
  const durationSec = video.duration;
  await seekVideo(video, 0);
  return {durationSec, poster: await captureFrame(video, posterDimension)};
}
