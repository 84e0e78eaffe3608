import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {Portal, useTheme} from 'react-native-paper';

import {Row} from '../../../components/layout/Row';
import {AppText} from '../../../components/text/AppText';
import {translate} from '../../../logic/localization/translate';
import {RADIUS, SPACING} from '../../../styles/metrics';

/** Floats over the page, which stays usable. */
export function PreparingIndicator() {
  const {colors, shadows} = useTheme();

  return (
    <Portal>
      <View style={styles.layer}>
        <Row
          role="status"
          aria-live="polite"
          style={[
            styles.pill,
            shadows.floating,
            {backgroundColor: colors.inverseSurface},
          ]}>
          <ActivityIndicator aria-hidden color={colors.inversePrimary} />
          <AppText variant="label" color="inverseOnSurface">
            {translate('media.preparing')}
          </AppText>
        </Row>
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  layer: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  pill: {
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.xl,
    borderRadius: RADIUS.pill,
  },
});
