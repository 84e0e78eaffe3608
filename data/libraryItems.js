import {sortByTitle} from '../logic/library/items';
import {useRecord, useRecords} from './sync/storeHooks';

export function useLibraryItems() {
  return useRecords('libraryItems', {select: sortByTitle});
}

export function useLibraryItem(itemId) {
  return useRecord('libraryItems', itemId);
}
