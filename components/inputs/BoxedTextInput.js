import {useState} from 'react';
import {StyleSheet, TextInput} from 'react-native';
import {useTheme} from 'react-native-paper';
import {SPACING} from '../../styles/metrics';
import {getMaxFontScale, TYPOGRAPHY} from '../../styles/typography';
import {FieldBox} from './FieldBox';

/** Renders a themed `TextInput` in a `FieldBox` that follows its focus. */
export function BoxedTextInput({
  variant = 'body',
  leading,
  trailing,
  isInvalid,
  boxStyle,
  inputStyle,
  onFocus,
  onBlur,
  ...inputProps
}) {
  const {colors, dark} = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <FieldBox
      isFocused={isFocused}
      isInvalid={isInvalid}
      style={[styles.box, boxStyle]}>
      {leading}
      <TextInput
        aria-invalid={isInvalid}
        cursorColor={colors.primary}
        keyboardAppearance={dark ? 'dark' : 'light'}
        maxFontSizeMultiplier={getMaxFontScale(variant)}
        placeholderTextColor={colors.onSurfaceVariant}
        onFocus={handleFocus}
        onBlur={handleBlur}
        style={[
          TYPOGRAPHY[variant],
          styles.input,
          leading && styles.afterLeading,
          inputProps.multiline ? styles.multiline : styles.singleLine,
          {color: colors.onSurface},
          inputStyle,
        ]}
        {...inputProps}
      />
      {trailing}
    </FieldBox>
  );
}

const styles = StyleSheet.create({
  box: {paddingRight: SPACING.xs},
  input: {
    flex: 1,
    minWidth: 0,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
    paddingVertical: SPACING.md,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  afterLeading: {paddingLeft: SPACING.sm},
  // iOS draws single-line input text off center when lineHeight is set.
  singleLine: {alignSelf: 'stretch', lineHeight: undefined},
  multiline: {minHeight: 112, textAlignVertical: 'top'},
});
