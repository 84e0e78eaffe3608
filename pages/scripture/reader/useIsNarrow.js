import {useWindowDimensions} from 'react-native';

const MIN_FULL_NAME_WIDTH = 388;

/** Returns whether the reader's bars lack the room for full book names. */
export function useIsNarrow() {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < MIN_FULL_NAME_WIDTH;
}
