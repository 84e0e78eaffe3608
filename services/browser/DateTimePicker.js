import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';

import {RADIUS} from '../../styles/metrics';

const INPUT_STYLE = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  boxSizing: 'border-box',
  opacity: 0,
  cursor: 'pointer',
};

/**
 * Covers `children` with a transparent date or time input that opens the
 * browser's picker. The props are those of the native DateTimePicker.
 */
export function DateTimePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  accessibilityLabel,
  onChange,
  testID,
  children,
}) {
  const theme = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const colorScheme = theme.dark ? 'dark' : 'light';

  function handleChange({target}) {
    // Typing can produce a value that is empty or outside min and max.
    if (target.validity.valid) {
      onChange(target.value);
    }
  }

  return (
    <View>
      <View aria-hidden style={isFocused && styles.focused}>
        {children}
      </View>
      <input
        aria-label={accessibilityLabel}
        data-testid={testID}
        max={maximumDate}
        min={minimumDate}
        onBlur={() => setIsFocused(false)}
        onChange={handleChange}
        onClick={({target}) => target.showPicker()}
        onFocus={() => setIsFocused(true)}
        required
        style={{...INPUT_STYLE, colorScheme}}
        type={mode}
        value={value ?? ''}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  focused: {outlineStyle: 'auto', borderRadius: RADIUS.card},
});
