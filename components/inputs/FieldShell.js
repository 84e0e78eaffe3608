import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../styles/metrics';
import {extendTestID} from '../extendTestID';
import {Row} from '../layout/Row';
import {AppIcon} from '../media/AppIcon';
import {AppText} from '../text/AppText';

/** Renders `label` above an input, and `error` or else `helper` below it. */
export function FieldShell({
  label,
  helper,
  error,
  style,
  errorStyle,
  testID,
  children,
}) {
  return (
    <View style={[styles.shell, style]}>
      {Boolean(label) && (
        <AppText variant="label" style={styles.inset}>
          {label}
        </AppText>
      )}
      {children}
      {Boolean(error) && (
        <Row gap={SPACING.xs} style={[styles.inset, errorStyle]}>
          <AppIcon name="alert-circle-outline" size={16} color="error" />
          <AppText
            variant="caption"
            color="error"
            role="alert"
            aria-live="polite"
            style={styles.error}
            testID={extendTestID(testID, 'error')}>
            {error}
          </AppText>
        </Row>
      )}
      {Boolean(helper) && !error && (
        <AppText variant="caption" style={styles.inset}>
          {helper}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  shell: {gap: 6},
  inset: {paddingHorizontal: SPACING.xs},
  error: {flex: 1},
});
