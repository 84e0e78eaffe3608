import {createVideoPlayer} from 'expo-video';

import {scaleImage} from './scaleImage';

function loadDuration(player, uri) {
  return new Promise((resolve, reject) => {
    player.addListener('sourceLoad', ({videoSource, duration}) => {
      if (videoSource) {
        resolve(duration);
      }
    });
    player.addListener('statusChange', ({error}) => {
      if (error) {
        reject(new Error(error.message));
      }
    });
    player.replaceAsync(uri).catch(reject);
  });
}

/** Resolves `{durationSec, poster}`, where `poster` is the first frame as a result of `scaleImage`. */
export async function readVideo(uri, posterDimension) {
  const player = createVideoPlayer(null);
  try {
    const durationSec = await loadDuration(player, uri);
    const [frame] = await player.generateThumbnailsAsync([0]);
    return {durationSec, poster: await scaleImage(frame, posterDimension)};
  } finally {
    player.release();
  }
}
