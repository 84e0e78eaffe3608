import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {useSnackbar} from './useSnackbar';

/** Raises snackbars by `height` points while the calling screen is focused. */
export function useSnackbarOffset(height) {
  const {registerOffset} = useSnackbar();

  useFocusEffect(
    useCallback(() => registerOffset(height), [registerOffset, height]),
  );
}
