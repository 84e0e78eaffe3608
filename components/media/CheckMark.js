import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {AppIcon} from './AppIcon';

/** Draws the rounded square of a checkbox. */
export function CheckMark({isChecked, size = 30}) {
  const {colors} = useTheme();
  const boxStyle = {
    width: size,
    height: size,
    borderRadius: size / 3,
    borderColor: isChecked ? colors.primary : colors.outline,
    backgroundColor: isChecked ? colors.primary : colors.transparent,
  };

  return (
    <View style={[styles.box, boxStyle]}>
      {isChecked && (
        <AppIcon
          name="check-bold"
          size={Math.round(size * 0.6)}
          color="onPrimary"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {borderWidth: 2, alignItems: 'center', justifyContent: 'center'},
});
