import {createContext, createRef, useContext, useEffect, useState} from 'react';
import {createEmitter} from '../../logic/events/emitter';

/** Holds the `useViewport` result of the enclosing scroll view, or null outside one. */
export const ViewportContext = createContext(null);

/** Returns `frameRef`, for the view that bounds a scroll view, and that scroll view's `scrollProps`. */
export function useViewport() {
  const [viewport] = useState(() => {
    const {emit, subscribe} = createEmitter();
    return {
      frameRef: createRef(),
      subscribe,
      scrollProps: {
        onScroll: emit,
        onLayout: emit,
        onContentSizeChange: emit,
        scrollEventThrottle: 16,
      },
    };
  });
  return viewport;
}

/**
 * Returns false while the view of `viewRef` has stayed below its viewport.
 * Without a viewport it returns true: a virtualized list mounts only the rows near the screen.
 */
export function useHasEnteredViewport(viewRef) {
  const viewport = useContext(ViewportContext);
  const [hasEntered, setHasEntered] = useState(!viewport);

  useEffect(() => {
    if (hasEntered) {
      return undefined;
    }
    function checkPosition() {
      viewport.frameRef.current?.measureInWindow(
        (frameX, frameY, frameWidth, frameHeight) =>
          viewRef.current?.measureInWindow((viewX, viewY) => {
            if (viewY < frameY + frameHeight) {
              setHasEntered(true);
            }
          }),
      );
    }
    checkPosition();
    return viewport.subscribe(checkPosition);
  }, [viewport, viewRef, hasEntered]);

  return hasEntered;
}
