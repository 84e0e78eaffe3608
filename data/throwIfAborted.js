/** React Native's AbortSignal lacks `throwIfAborted()`. */
export function throwIfAborted(signal) {
  if (signal.aborted) {
    throw new Error('signal was aborted');
  }
}
