import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../styles/metrics';

/** Lays out its children horizontally, centered on the cross axis. */
export function Row({
  gap = SPACING.md,
  justify,
  isWrapping = false,
  style,
  ...viewProps
}) {
  return (
    <View
      style={[
        styles.row,
        {gap, justifyContent: justify},
        isWrapping && styles.wrapping,
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  wrapping: {flexWrap: 'wrap'},
});
