import {MEDIA_KINDS} from '@streamside/functions/domain/media';
import {useCallback, useEffect, useRef, useState} from 'react';

import {useServices} from '../../../services/ServicesContext';
import {useAppStateChange} from './useAppStateChange';

const {maxDurationSec} = MEDIA_KINDS.video;

/**
 * Drives a `CameraView` through `cameraRef`. `status` is `starting`, `ready`,
 * `busy`, `recording` or `failed`. Leaving the app finishes a recording.
 */
export function useCameraCapture({onCapture}) {
  const {crashReporter, files, haptics} = useServices();
  const cameraRef = useRef(null);
  const stopVideoRef = useRef(null);
  const isDiscardedRef = useRef(false);
  const [status, setStatus] = useState('starting');
  const [elapsedSec, setElapsedSec] = useState(0);

  const handleReady = useCallback(() => {
    setStatus((current) => (current === 'starting' ? 'ready' : current));
  }, []);
  const handleError = useCallback(
    (error) => {
      crashReporter.recordError(error);
      setStatus('failed');
    },
    [crashReporter],
  );

  function handleVideo(uri) {
    if (isDiscardedRef.current) {
      files.removeTemporaryFile(uri);
    } else {
      onCapture({kind: 'video', uri, contentType: 'video/mp4', maxDurationSec});
    }
  }

  async function takePhoto() {
    onCapture({kind: 'image', uri: await cameraRef.current.takePhoto()});
  }

  async function startVideo() {
    stopVideoRef.current = await cameraRef.current.startVideo({
      maxDurationSec,
      onFinish: handleVideo,
      onError: handleError,
    });
    setStatus('recording');
  }

  function stopVideo() {
    if (status === 'recording') {
      setStatus('busy');
      stopVideoRef.current();
    }
  }

  useAppStateChange('background', stopVideo);
  useEffect(() => {
    if (status !== 'recording') {
      return undefined;
    }
    const timer = setInterval(
      () => setElapsedSec((seconds) => seconds + 1),
      1000,
    );
    return () => clearInterval(timer);
  }, [status]);

  return {
    cameraRef,
    status,
    elapsedSec,
    maxDurationSec,
    handleReady,
    handleError,
    restartCamera: () => setStatus('starting'),
    startCapture(mode) {
      haptics.triggerLightImpact();
      setStatus('busy');
      (mode === 'video' ? startVideo() : takePhoto()).catch(handleError);
    },
    stopVideo,
    discardVideo() {
      isDiscardedRef.current = true;
      stopVideo();
    },
  };
}
