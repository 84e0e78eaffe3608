import {useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {EnrichedTextInput} from 'react-native-enriched-html';
import {useTheme} from 'react-native-paper';

import {createEditorHtml} from '../../../logic/journal/editorHtml';
import {translate} from '../../../logic/localization/translate';
import {useRichTextStyles} from '../useRichTextStyles';

const MENTION_INDICATORS = [];
// No URL matches, so a pasted image has no source to request.
const SANITIZATION_CONFIG = {linkRegex: /(?!)/};
const MIN_HEIGHT = 112;

/** Renders the rich-text input. It reads `initialHtml` once. */
export function BodyInput({
  label = translate('journal.editor.bodyLabel'),
  initialHtml,
  onChangeHtml,
  onFocus,
  ...inputProps
}) {
  const {colors} = useTheme();
  const {style, htmlStyle} = useRichTextStyles();
  const [defaultValue] = useState(() => createEditorHtml(initialHtml));
  const wasFocusedRef = useRef(false);

  // While it loads, the input reports an empty text and then `defaultValue`. Neither is an edit.
  function handleChangeHtml({nativeEvent}) {
    if (wasFocusedRef.current) {
      onChangeHtml(nativeEvent.value);
    }
  }

  return (
    <View
      role="group"
      aria-label={label}
      style={styles.container}
      testID="journalEditor.body">
      <EnrichedTextInput
        accessibilityLabel={label}
        defaultValue={defaultValue}
        placeholder={translate('journal.editor.bodyPlaceholder')}
        placeholderTextColor={colors.onSurfaceVariant}
        cursorColor={colors.primary}
        scrollEnabled={false}
        linkRegex={null}
        mentionIndicators={MENTION_INDICATORS}
        sanitizationConfig={SANITIZATION_CONFIG}
        style={{...style, ...styles.input}}
        htmlStyle={htmlStyle}
        onFocus={() => {
          wasFocusedRef.current = true;
          onFocus();
        }}
        onChangeHtml={handleChangeHtml}
        {...inputProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flexGrow: 1},
  input: {flexGrow: 1, minHeight: MIN_HEIGHT},
});
