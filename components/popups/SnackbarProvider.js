import {useMemo, useState} from 'react';
import {AccessibilityInfo, Platform, StyleSheet} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {Portal, Snackbar} from 'react-native-paper';
import {
  RADIUS,
  SPACING,
  TAB_BAR_HEIGHT,
  TOUCH_TARGET,
} from '../../styles/metrics';
import {SnackbarContext} from './SnackbarContext';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;

/** Shows one snackbar at a time above the tab bar, footers, sheets and the keyboard. */
export function SnackbarProvider({children}) {
  const [snackbar, setSnackbar] = useState(null);
  const [offsets, setOffsets] = useState([]);
  const keyboardHeight = useKeyboardState((state) =>
    state.isVisible ? state.height : 0,
  );
  const bottom =
    keyboardHeight +
    Math.max(TAB_BAR_HEIGHT, ...offsets.map((offset) => offset.height));

  const contextValue = useMemo(
    () => ({
      showSnackbar(options) {
        setSnackbar((previous) => ({...options, id: (previous?.id ?? 0) + 1}));
        // iOS has no live regions.
        if (Platform.OS === 'ios') {
          AccessibilityInfo.announceForAccessibility(options.message);
        }
      },
      registerOffset(height) {
        const offset = {height};
        setOffsets((current) => [...current, offset]);
        return () =>
          setOffsets((current) => current.filter((other) => other !== offset));
      },
    }),
    [],
  );

  // An action may show the next snackbar before Paper dismisses its own.
  function dismissSnackbar() {
    setSnackbar((current) => (current === snackbar ? null : current));
  }

  return (
    <SnackbarContext value={contextValue}>
      {children}
      {snackbar && (
        <Portal key={snackbar.id}>
          <Snackbar
            visible
            action={
              snackbar.onAction && {
                label: snackbar.actionLabel,
                onPress: () => snackbar.onAction(),
                contentStyle: styles.action,
                testID: 'snackbar.action',
              }
            }
            duration={
              snackbar.onAction ? ACTION_DURATION_MS : MESSAGE_DURATION_MS
            }
            onDismiss={dismissSnackbar}
            style={styles.snackbar}
            wrapperStyle={{bottom}}
            testID="snackbar">
            {snackbar.message}
          </Snackbar>
        </Portal>
      )}
    </SnackbarContext>
  );
}

const styles = StyleSheet.create({
  snackbar: {marginHorizontal: SPACING.lg, borderRadius: RADIUS.tile},
  action: {minHeight: TOUCH_TARGET},
});
