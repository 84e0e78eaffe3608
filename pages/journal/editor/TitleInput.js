import {StyleSheet, TextInput, View} from 'react-native';
import {useTheme} from 'react-native-paper';

import {AppText} from '../../../components/text/AppText';
import {MAX_TITLE_LENGTH} from '../../../logic/journal/entries';
import {translate} from '../../../logic/localization/translate';
import {SPACING} from '../../../styles/metrics';
import {MAX_FONT_SCALES, TYPOGRAPHY} from '../../../styles/typography';

/** Renders a title that wraps. A hidden copy of the text gives the input its height. */
export function TitleInput({title, onChange, onSubmit}) {
  const {colors, dark} = useTheme();
  const label = translate('journal.editor.titleLabel');

  return (
    <View>
      <AppText
        variant="headline"
        aria-hidden
        style={[styles.text, styles.hidden]}>
        {title || label}
      </AppText>
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.onSurfaceVariant}
        cursorColor={colors.primary}
        keyboardAppearance={dark ? 'dark' : 'light'}
        value={title}
        onChangeText={(text) => onChange(text.replace(/[\r\n]+/g, ' '))}
        maxLength={MAX_TITLE_LENGTH}
        maxFontSizeMultiplier={MAX_FONT_SCALES.headline}
        multiline
        scrollEnabled={false}
        enterKeyHint="next"
        blurOnSubmit
        onSubmitEditing={onSubmit}
        style={[
          StyleSheet.absoluteFill,
          TYPOGRAPHY.headline,
          styles.text,
          styles.input,
          {color: colors.onSurface},
        ]}
        testID="journalEditor.titleInput"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  text: {paddingHorizontal: 0, paddingVertical: SPACING.sm},
  hidden: {opacity: 0},
  input: {
    textAlignVertical: 'top',
    overflow: 'hidden',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
