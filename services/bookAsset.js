import {Asset} from 'expo-asset';

import {BOOK_MODULES} from '../assets/bible/bookModules';

export function getBookAsset({translation, bookId}) {
  return Asset.fromModule(BOOK_MODULES[`${translation}_${bookId}`]());
}
