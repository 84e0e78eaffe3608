export function stopStream(stream) {
  stream.getTracks().forEach((track) => track.stop());
}

/** Starts recording `stream`. `result` resolves an object URL after `stop()` or the stream's end. */
export function recordStream(stream, options) {
  const recorder = new window.MediaRecorder(stream, options);
  const result = new Promise((resolve, reject) => {
    recorder.ondataavailable = ({data}) => resolve(URL.createObjectURL(data));
    recorder.onerror = ({error}) => reject(error);
  });
  recorder.start();
  return {result, stop: () => recorder.stop()};
}
