import {useEffect} from 'react';
import {StyleSheet} from 'react-native';
import {useTheme} from 'react-native-paper';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {RADIUS, SPACING, TOUCH_TARGET} from '../../styles/metrics';
import {AppPressable} from '../buttons/AppPressable';
import {AppText} from '../text/AppText';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;

/** Shows the current message of `SnackbarProvider`, `bottom` points above the safe area. */
export function Snackbar({snackbar, bottom, onDismiss}) {
  const {colors, shadows} = useTheme();
  const insets = useSafeAreaInsets();
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));
  const barStyle = {
    backgroundColor: colors.inverseSurface,
    bottom: insets.bottom + bottom + SPACING.sm,
    left: insets.left + SPACING.lg,
    right: insets.right + SPACING.lg,
  };

  useEffect(() => {
    opacity.set(withTiming(1));
    const timer = setTimeout(
      onDismiss,
      snackbar.onAction ? ACTION_DURATION_MS : MESSAGE_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [snackbar, onDismiss, opacity]);

  // onDismiss runs first because the action may show the next snackbar.
  function runAction() {
    onDismiss();
    snackbar.onAction();
  }

  return (
    <Animated.View
      aria-live="polite"
      style={[styles.bar, shadows.floating, barStyle, fadeStyle]}
      testID="snackbar">
      <AppText variant="note" color="inverseOnSurface" style={styles.message}>
        {snackbar.message}
      </AppText>
      {snackbar.onAction && (
        <AppPressable
          onPress={runAction}
          style={styles.action}
          testID="snackbar.action">
          <AppText variant="noteStrong" color="inversePrimary">
            {snackbar.actionLabel}
          </AppText>
        </AppPressable>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.tile,
  },
  message: {flex: 1, paddingVertical: SPACING.md},
  action: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
