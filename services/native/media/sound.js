import {Mutex} from 'async-mutex';
import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake';
import {Sound} from 'react-native-nitro-sound';

import {VOICE_BIT_RATE} from '../../../logic/media/bitRates';
import {createTemporaryPath} from '../fileArea';

const SAMPLE_INTERVAL_SECONDS = 0.1;
const KEEP_AWAKE_TAG = 'voiceRecording';
const AUDIO_SETTINGS = {
  AudioChannels: 1,
  AudioSamplingRate: 44_100,
  AudioEncodingBitRate: VOICE_BIT_RATE,
};

// There is one audio session, so a stop must finish before the next start.
const mutex = new Mutex();

/**
 * Records AAC in MP4 and calls `onSample({elapsedSec, decibels})` ten times a
 * second. Resolves the function that stops it and resolves the file's URI.
 */
export async function startRecording(onSample) {
  Sound.setSubscriptionDuration(SAMPLE_INTERVAL_SECONDS);
  Sound.addRecordBackListener(({currentPosition, currentMetering}) =>
    onSample({elapsedSec: currentPosition / 1000, decibels: currentMetering}),
  );
  await mutex.runExclusive(() =>
    Sound.startRecorder(createTemporaryPath('m4a'), AUDIO_SETTINGS, true),
  );
  activateKeepAwakeAsync(KEEP_AWAKE_TAG);

  return () => {
    Sound.removeRecordBackListener();
    deactivateKeepAwake(KEEP_AWAKE_TAG);
    return mutex.runExclusive(() => Sound.stopRecorder());
  };
}

/** Plays `uri` from `startSec` and returns the function that stops it. */
export function startPlayback({uri, startSec, onProgress, onEnd, onError}) {
  let isStopped = false;

  async function startPlayer() {
    Sound.setSubscriptionDuration(SAMPLE_INTERVAL_SECONDS);
    Sound.addPlayBackListener(
      ({currentPosition}) => isStopped || onProgress(currentPosition / 1000),
    );
    Sound.addPlaybackEndListener(() => isStopped || onEnd());
    await Sound.startPlayer(uri);
    await Sound.seekToPlayer(startSec * 1000);
  }

  mutex.runExclusive(startPlayer).catch(onError);
  return () => {
    isStopped = true;
    mutex.runExclusive(() => Sound.stopPlayer()).catch(onError);
  };
}
