import {useNavigation} from '@react-navigation/native';

import {createRecordId} from '../../../data/sync/recordId';
import {CONTENT_KINDS} from './contentKinds';

/** Returns `openItem({itemId, date})`, which starts a new item without an `itemId`. */
export function useOpenItem(collection) {
  const navigation = useNavigation();
  return (params) =>
    navigation.navigate(CONTENT_KINDS[collection].itemRoute, {
      itemId: createRecordId(),
      ...params,
    });
}
