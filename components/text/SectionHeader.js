import {StyleSheet, View} from 'react-native';
import {SPACING, TOUCH_TARGET} from '../../styles/metrics';
import {AppPressable} from '../buttons/AppPressable';
import {extendTestID} from '../extendTestID';
import {AppText} from './AppText';

/** Renders a section's overline with an optional action link. */
export function SectionHeader({title, actionLabel, onAction, style, testID}) {
  return (
    <View style={[styles.header, style]} testID={testID}>
      <AppText
        variant="overline"
        role="heading"
        aria-level={2}
        style={styles.title}>
        {title}
      </AppText>
      {onAction && (
        <AppPressable
          onPress={onAction}
          style={styles.action}
          testID={extendTestID(testID, 'action')}>
          <AppText variant="label" color="primary" align="right">
            {actionLabel}
          </AppText>
        </AppPressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.xs,
    paddingTop: SPACING.xs,
  },
  title: {flex: 1},
  // The negative margin extends the touch target into the gaps between cards.
  action: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '50%',
    paddingVertical: SPACING.md,
    marginVertical: -SPACING.md,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
