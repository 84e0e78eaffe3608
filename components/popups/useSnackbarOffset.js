import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {useSnackbar} from './useSnackbar';

/** Keeps snackbars `height` points above the bottom inset while the page is focused. */
export function useSnackbarOffset(height) {
  const {registerOffset} = useSnackbar();

  useFocusEffect(
    useCallback(() => registerOffset(height), [registerOffset, height]),
  );
}
