import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {RADIUS} from '../../styles/metrics';

/** Renders `progress` (0-1) as a bar whose accessible name is `label`. */
export function ProgressBar({
  progress,
  label,
  color = 'primary',
  style,
  testID,
}) {
  const {colors} = useTheme();
  const percentage = Math.round(Math.min(Math.max(progress, 0), 1) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.bar, {backgroundColor: colors.primaryContainer}, style]}
      testID={testID}>
      <View
        style={[
          styles.bar,
          {width: `${percentage}%`, backgroundColor: colors[color]},
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {height: 6, borderRadius: RADIUS.pill},
});
