import {useCallback, useMemo, useState} from 'react';
import {AccessibilityInfo, Platform} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {Portal} from 'react-native-paper';
import {TAB_BAR_HEIGHT} from '../../styles/metrics';
import {Column} from '../layout/Column';
import {Snackbar} from './Snackbar';
import {SnackbarContext} from './SnackbarContext';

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

  const dismissSnackbar = useCallback(() => setSnackbar(null), []);

  return (
    <SnackbarContext value={contextValue}>
      {children}
      {snackbar && (
        <Portal key={snackbar.id}>
          <Column>
            <Snackbar
              snackbar={snackbar}
              bottom={bottom}
              onDismiss={dismissSnackbar}
            />
          </Column>
        </Portal>
      )}
    </SnackbarContext>
  );
}
