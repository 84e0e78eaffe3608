import {useWindowDimensions} from 'react-native';

const MIN_WIDE_WIDTH = 1080;

/** Returns whether the window is too narrow for the sidebar, a form and its preview in one row. */
export function useIsNarrow() {
  return useWindowDimensions().width < MIN_WIDE_WIDTH;
}
