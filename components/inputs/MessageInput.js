import {StyleSheet} from 'react-native';

import {BAR_FONT_SCALE, TOUCH_TARGET} from '../../styles/metrics';
import {getMaxFontScale} from '../../styles/typography';
import {BoxedTextInput} from './BoxedTextInput';

/** Renders an input that grows from one line to about five, then scrolls. */
export function MessageInput({label, value, ...inputProps}) {
  return (
    <BoxedTextInput
      multiline
      aria-label={label}
      placeholder={label}
      value={value}
      // The placeholder scales less than typed text, so that it fits one line.
      maxFontSizeMultiplier={value ? getMaxFontScale('body') : BAR_FONT_SCALE}
      autoComplete="off"
      boxStyle={styles.box}
      inputStyle={styles.input}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  box: {flex: 1, minHeight: TOUCH_TARGET, borderRadius: TOUCH_TARGET / 2},
  // fieldSizing gives a browser's textarea the growth that a native input has.
  input: {
    minHeight: TOUCH_TARGET,
    maxHeight: 130,
    paddingVertical: 11,
    fieldSizing: 'content',
  },
});
