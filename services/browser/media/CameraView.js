import {useEffect, useImperativeHandle, useRef} from 'react';
import {View} from 'react-native';

import {VIDEO_BIT_RATE} from '../../../logic/media/bitRates';
import {captureFrame} from './images';
import {recordStream, stopStream} from './streams';

const FACING_MODES = {back: 'environment', front: 'user'};
const VIDEO_STYLE = {width: '100%', height: '100%', objectFit: 'contain'};

export function CameraView({ref, position, mode, onReady, onError, style}) {
  const videoRef = useRef(null);

  useEffect(() => {
    const video = videoRef.current;
    const request = navigator.mediaDevices
      .getUserMedia({
        video: {facingMode: FACING_MODES[position], width: 1280},
        audio: mode === 'video',
      })
      .then((stream) => {
        video.srcObject = stream;
        return stream;
      }, onError);
    return () => {
      request.then((stream) => stream && stopStream(stream));
    };
  }, [position, mode, onError]);

  useImperativeHandle(ref, () => ({
    takePhoto: async () => (await captureFrame(videoRef.current)).uri,
    async startVideo(options) {
      const {result, stop} = recordStream(videoRef.current.srcObject, {
        mimeType: 'video/mp4',
        videoBitsPerSecond: VIDEO_BIT_RATE,
      });
      const timer = setTimeout(stop, options.maxDurationSec * 1000);
      result
        .then(options.onFinish, options.onError)
        .finally(() => clearTimeout(timer));
      return stop;
    },
  }));

  return (
    <View style={style}>
      <video
        ref={videoRef}
        autoPlay
        muted
        playsInline
        onLoadedData={onReady}
        style={VIDEO_STYLE}
      />
    </View>
  );
}
