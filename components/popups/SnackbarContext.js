import {createContext} from 'react';

/** Carries `showSnackbar` and `registerOffset` from `SnackbarProvider`. */
export const SnackbarContext = createContext(null);
