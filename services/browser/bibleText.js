import {getBookAsset} from '../bookAsset';

export const bibleText = {
  /** Resolves with the chapters of the book `{translation, bookId}`, and caches it for offline use. */
  async readBook(book) {
    const {uri} = getBookAsset(book);
    const cache = await window.caches.open('bible');
    const cachedResponse = await cache.match(uri);
    if (cachedResponse) {
      return cachedResponse.json();
    }
    const response = await fetch(uri);
    // Parsing first keeps an error page out of the cache.
    const chapters = await response.clone().json();
    await cache.put(uri, response);
    return chapters;
  },
};
