import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../styles/metrics';

/** Renders the space between two cards of a `VirtualList`. */
export function ListGap() {
  return <View style={styles.gap} />;
}

const styles = StyleSheet.create({
  gap: {height: SPACING.md},
});
