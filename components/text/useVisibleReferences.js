import {useDeferredValue, useMemo} from 'react';
import {
  findReferences,
  mayContainReference,
} from '../../logic/scripture/references';
import {useHasEnteredViewport} from '../layout/viewport';

/**
 * Returns the references in the first `numberOfLines` lines of `text`. It has
 * none until the view of `textRef` is visible and a deferred render parses it.
 */
export function useVisibleReferences({textRef, text, numberOfLines}) {
  const shownText = text.split('\n', numberOfLines).join('\n');
  const candidateText = mayContainReference(shownText) ? shownText : null;
  const isVisible = useHasEnteredViewport(textRef, candidateText);
  const visibleText = isVisible ? candidateText : null;
  const parsedText = useDeferredValue(visibleText, null);
  const references = useMemo(
    () => (parsedText ? findReferences(parsedText) : []),
    [parsedText],
  );
  return parsedText === visibleText ? references : [];
}
