import {useContext} from 'react';
import {SnackbarContext} from './SnackbarContext';

/** Returns `{showSnackbar({message, actionLabel, onAction})}`. */
export function useSnackbar() {
  const snackbar = useContext(SnackbarContext);
  if (!snackbar) {
    throw new Error('useSnackbar requires a SnackbarProvider ancestor');
  }
  return snackbar;
}
