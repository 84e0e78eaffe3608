/** Returns an emitter for one listener. It holds the last event until a listener subscribes. */
export function createBufferedEmitter() {
  let activeListener = null;
  let bufferedEvents = [];
  return {
    subscribe(listener) {
      activeListener = listener;
      bufferedEvents.splice(0).forEach((event) => listener(event));
      return () => {
        activeListener = null;
      };
    },
    emit(event) {
      if (activeListener) {
        activeListener(event);
      } else {
        bufferedEvents = [event];
      }
    },
  };
}
