// The web build of react-native-nitro-sound is not used: its levels are random
// numbers, and it records WebM where the phones record MP4.
import {VOICE_BIT_RATE} from '../../../logic/media/bitRates';
import {recordStream, stopStream} from './streams';

const SAMPLE_INTERVAL_MS = 100;

function startMeter(stream, onSample) {
  const context = new window.AudioContext();
  const analyser = context.createAnalyser();
  const samples = new Float32Array(analyser.fftSize);
  const startTime = window.performance.now();
  context.createMediaStreamSource(stream).connect(analyser);

  const timer = setInterval(() => {
    analyser.getFloatTimeDomainData(samples);
    const amplitude = Math.hypot(...samples) / Math.sqrt(samples.length);
    onSample({
      elapsedSec: (window.performance.now() - startTime) / 1000,
      decibels: 20 * Math.log10(amplitude),
    });
  }, SAMPLE_INTERVAL_MS);

  return () => {
    clearInterval(timer);
    context.close();
  };
}

export async function startRecording(onSample) {
  const stream = await navigator.mediaDevices.getUserMedia({audio: true});
  try {
    const recording = recordStream(stream, {
      mimeType: 'audio/mp4',
      audioBitsPerSecond: VOICE_BIT_RATE,
    });
    const stopMeter = startMeter(stream, onSample);
    return () => {
      stopMeter();
      recording.stop();
      stopStream(stream);
      return recording.result;
    };
  } catch (error) {
    stopStream(stream);
    throw error;
  }
}

export function startPlayback({uri, startSec, onProgress, onEnd, onError}) {
  const audio = new window.Audio(uri);
  audio.currentTime = startSec;
  audio.ontimeupdate = () => onProgress(audio.currentTime);
  audio.onended = onEnd;
  // pause() rejects an unfinished play() with AbortError.
  audio.play().catch((error) => error.name === 'AbortError' || onError(error));
  return () => {
    audio.ontimeupdate = null;
    audio.pause();
  };
}
