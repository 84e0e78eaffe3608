import {useContext, useRef} from 'react';
import {StyleSheet, Text} from 'react-native';
import {useTheme} from 'react-native-paper';
import {mergeSpans, splitAtSpans} from '../../logic/scripture/textSegments';
import {IsInSheetContext} from '../popups/IsInSheetContext';
import {AppText} from './AppText';
import {useVisibleReferences} from './useVisibleReferences';
import {OpenVersePreviewContext} from './VersePreviewContext';

/**
 * Renders an `AppText` in whose string child each Bible reference opens the verse
 * preview. `findLinks(text)` returns other `{startIndex, endIndex, onPress}` links.
 * With `isInButton`, a link takes presses but no focus, as a button can contain no control.
 */
export function LinkedText({
  linkColor = 'primary',
  isInButton = false,
  findLinks,
  children,
  ...textProps
}) {
  const {colors} = useTheme();
  const openVersePreview = useContext(OpenVersePreviewContext);
  const isInSheet = useContext(IsInSheetContext);
  const textRef = useRef(null);
  const plainText = typeof children === 'string' ? children : '';
  const references = useVisibleReferences({
    textRef,
    text: plainText,
    numberOfLines: textProps.numberOfLines,
  });
  const links = mergeSpans(
    findLinks?.(plainText) ?? [],
    references.map(({osis, ...span}) => ({
      ...span,
      onPress: () => openVersePreview({osis, isInSheet}),
    })),
  );

  function renderSegment({text, span}) {
    return span ? (
      <Text
        key={span.startIndex}
        role={isInButton ? undefined : 'link'}
        onPress={span.onPress}
        style={[styles.link, {color: colors[linkColor]}]}>
        {text}
      </Text>
    ) : (
      text
    );
  }

  return (
    <AppText ref={textRef} {...textProps}>
      {links.length > 0
        ? splitAtSpans(plainText, links).map(renderSegment)
        : children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  link: {textDecorationLine: 'underline'},
});
