import SystemDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {useState} from 'react';
import {Keyboard, Platform, Pressable, StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';

import {locale} from './locale';
import {formatPickerValue, parsePickerValue} from './pickerValue';

/**
 * Makes `children`, a non-interactive field, open the system picker: a dialog
 * on Android, an inline picker below the field on iOS. `value` and the argument
 * of `onChange` are 'YYYY-MM-DD' when `mode` is 'date' and 'HH:mm' when it is
 * 'time'. `minimumDate` and `maximumDate` have the format of `value`.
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
  const [isExpanded, setIsExpanded] = useState(false);
  const isInline = Platform.OS === 'ios';

  const pickerProps = {
    mode,
    value:
      parsePickerValue(mode, value || minimumDate || maximumDate) ?? new Date(),
    minimumDate: parsePickerValue(mode, minimumDate),
    maximumDate: parsePickerValue(mode, maximumDate),
    onValueChange: (event, date) => onChange(formatPickerValue(mode, date)),
  };

  function openDialog() {
    DateTimePickerAndroid.open({
      ...pickerProps,
      is24Hour: locale.getUses24HourClock(),
    });
  }

  function toggleInlinePicker() {
    Keyboard.dismiss();
    // The inline picker emits no event for its initial selection.
    if (!isExpanded && !value) {
      onChange(formatPickerValue(mode, pickerProps.value));
    }
    setIsExpanded(!isExpanded);
  }

  return (
    <View>
      <Pressable
        accessibilityLabel={accessibilityLabel}
        accessibilityRole="button"
        accessibilityState={isInline ? {expanded: isExpanded} : undefined}
        onPress={isInline ? toggleInlinePicker : openDialog}
        style={({pressed}) => pressed && styles.pressed}
        testID={testID}>
        <View style={styles.field}>{children}</View>
      </Pressable>
      {isExpanded && (
        <SystemDateTimePicker
          {...pickerProps}
          accentColor={theme.colors.primary}
          display={mode === 'date' ? 'inline' : 'spinner'}
          style={styles.picker}
          testID={testID && `${testID}.picker`}
          themeVariant={theme.dark ? 'dark' : 'light'}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {pointerEvents: 'none'},
  picker: {alignSelf: 'center'},
  pressed: {opacity: 0.7},
});
