import {File} from 'expo-file-system';

import {getBookAsset} from '../bookAsset';

export const bibleText = {
  /** Resolves with the chapters of the book `{translation, bookId}`. */
  async readBook(book) {
    // In a release build this resolves a packaged file, without a network request.
    const {localUri} = await getBookAsset(book).downloadAsync();
    // expo-file-system decodes UTF-8 natively; react-native-fs does so in JavaScript.
    return JSON.parse(await new File(localUri).text());
  },
};
