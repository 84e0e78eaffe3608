import {StyleSheet} from 'react-native';

import {BoxedTextInput} from '../../../components/inputs/BoxedTextInput';
import {translate} from '../../../logic/localization/translate';
import {TOUCH_TARGET} from '../../../styles/metrics';

/** Renders an input that grows from one line to about five, then scrolls. */
export function MessageInput(inputProps) {
  const label = translate('chat.composer.label');
  return (
    <BoxedTextInput
      multiline
      aria-label={label}
      placeholder={label}
      autoComplete="off"
      boxStyle={styles.box}
      inputStyle={styles.input}
      testID="chat.input"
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
