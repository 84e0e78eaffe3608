import {useCallback, useMemo, useState} from 'react';

const CLOSED_STATE = {isOpen: false, value: undefined};

/** Holds whether a popup is open and the `value` it was opened with. */
export function usePopup() {
  const [state, setState] = useState(CLOSED_STATE);
  const open = useCallback((value) => setState({isOpen: true, value}), []);
  const close = useCallback(() => setState(CLOSED_STATE), []);

  return useMemo(() => ({...state, open, close}), [state, open, close]);
}
