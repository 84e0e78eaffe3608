import {StyleSheet, View} from 'react-native';

import {Landscape} from '../../components/media/Landscape';
import {RADIUS, SPACING} from '../../styles/metrics';

export function StepIllustration() {
  return (
    <View style={styles.frame}>
      <Landscape />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    aspectRatio: 2.3,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    marginBottom: SPACING.sm,
  },
});
