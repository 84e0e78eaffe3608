import {useContext, useDeferredValue, useMemo, useRef} from 'react';
import {StyleSheet, Text} from 'react-native';
import {useTheme} from 'react-native-paper';
import {findReferences} from '../../logic/scripture/references';
import {splitAtSpans} from '../../logic/scripture/textSegments';
import {useHasEnteredViewport} from '../layout/viewport';
import {IsInSheetContext} from '../popups/IsInSheetContext';
import {AppText} from './AppText';
import {OpenVersePreviewContext} from './VersePreviewContext';

/** Returns no references in the first render of `text`; a deferred render parses it. */
function useReferences(text) {
  const parsedText = useDeferredValue(text, '');
  const references = useMemo(() => findReferences(parsedText), [parsedText]);
  return parsedText === text ? references : [];
}

/** Renders an `AppText` in whose string child each Bible reference opens the verse preview. */
export function LinkedText({linkColor = 'primary', children, ...textProps}) {
  const {colors} = useTheme();
  const openVersePreview = useContext(OpenVersePreviewContext);
  const isInSheet = useContext(IsInSheetContext);
  const textRef = useRef(null);
  const hasEnteredViewport = useHasEnteredViewport(textRef);
  const references = useReferences(
    hasEnteredViewport && typeof children === 'string' ? children : '',
  );

  if (references.length === 0) {
    return (
      <AppText ref={textRef} {...textProps}>
        {children}
      </AppText>
    );
  }
  return (
    <AppText ref={textRef} {...textProps}>
      {splitAtSpans(children, references).map(({text, span}) =>
        span ? (
          <Text
            key={span.startIndex}
            role="link"
            onPress={() => openVersePreview({osis: span.osis, isInSheet})}
            style={[styles.link, {color: colors[linkColor]}]}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({
  link: {textDecorationLine: 'underline'},
});
