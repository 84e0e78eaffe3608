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
      emitChange: emit,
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
 * Returns whether the view of `viewRef` has overlapped its viewport since it
 * received `content`; a list recycles a view for other content. Null `content`
 * is not measured. Without a viewport, as in a sheet, a view is always visible.
 */
export function useHasEnteredViewport(viewRef, content) {
  const viewport = useContext(ViewportContext);
  const [enteredContent, setEnteredContent] = useState(null);
  const hasEntered = !viewport || enteredContent === content;

  useEffect(() => {
    if (hasEntered || content === null) {
      return undefined;
    }
    function checkPosition() {
      viewport.frameRef.current?.measureInWindow(
        (frameX, frameY, frameWidth, frameHeight) =>
          viewRef.current?.measureInWindow(
            (viewX, viewY, viewWidth, viewHeight) => {
              if (viewY < frameY + frameHeight && viewY + viewHeight > frameY) {
                setEnteredContent(content);
              }
            },
          ),
      );
    }
    checkPosition();
    return viewport.subscribe(checkPosition);
  }, [viewport, viewRef, content, hasEntered]);

  return hasEntered;
}
