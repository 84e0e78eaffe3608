import {StyleSheet, View} from 'react-native';

import {SPACING} from '../../styles/metrics';
import {AppText} from './AppText';

export function FormHeading({title, message}) {
  return (
    <View style={styles.heading}>
      <AppText variant="display" role="heading">
        {title}
      </AppText>
      <AppText color="onSurfaceVariant">{message}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    marginBottom: SPACING.sm,
  },
});
