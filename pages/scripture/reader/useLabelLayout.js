import {useWindowDimensions} from 'react-native';

import {getBook} from '../../../logic/scripture/books';

const MIN_WIDE_WIDTH = 388;
const MAX_NARROW_NAME_LENGTH = 7;

/** Returns whether the reader's bars are narrow, and whether the name of `bookId` must be abbreviated in them. */
export function useLabelLayout(bookId) {
  const {width, fontScale} = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_WIDE_WIDTH;
  return {
    isNarrow,
    isAbbreviated:
      isNarrow && getBook(bookId).name.length > MAX_NARROW_NAME_LENGTH,
  };
}
