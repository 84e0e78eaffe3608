import {createEmitter} from '../../logic/events/emitter';

export function createFakeNetwork() {
  const emitter = createEmitter();
  let isOnline = true;
  return {
    subscribe: emitter.subscribe,
    getIsOnline: () => isOnline,
    setIsOnline(value) {
      isOnline = value;
      emitter.emit(value);
    },
  };
}
