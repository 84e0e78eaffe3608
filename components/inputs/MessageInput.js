import {StyleSheet} from 'react-native';

import {TOUCH_TARGET} from '../../styles/metrics';
import {BoxedTextInput} from './BoxedTextInput';

/** Renders an input that grows from one line to about five, then scrolls. */
export function MessageInput({label, ...inputProps}) {
  return (
    <BoxedTextInput
      multiline
      aria-label={label}
      placeholder={label}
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
