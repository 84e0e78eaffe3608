import {StyleSheet, View} from 'react-native';

import {Skeleton} from './Skeleton';
import {SPACING} from '../../styles/metrics';

const LINE_WIDTHS = ['100%', '94%', '98%', '62%', '96%', '90%', '45%'];

/** Renders the placeholder of a page of prose. */
export function TextSkeleton() {
  return (
    <View style={styles.lines}>
      <Skeleton height={64} width={64} style={styles.heading} />
      {LINE_WIDTHS.map((width) => (
        <Skeleton key={width} height={14} width={width} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: {gap: SPACING.lg, padding: SPACING.xxl},
  heading: {alignSelf: 'center', marginBottom: SPACING.sm},
});
