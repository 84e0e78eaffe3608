import {useCallback, useMemo, useState} from 'react';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {Portal} from 'react-native-paper';
import {announceOnIos} from '../announceOnIos';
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
  const bottom = offsets.reduce(
    (sum, {height}) => sum + height,
    keyboardHeight,
  );

  const contextValue = useMemo(
    () => ({
      showSnackbar(options) {
        setSnackbar((previous) => ({...options, id: (previous?.id ?? 0) + 1}));
        announceOnIos(options.message);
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
