import {useNavigation} from '@react-navigation/native';

import {translate} from '../../logic/localization/translate';
import {EmptyListState} from './EmptyListState';

export function NoOpenRequestsState() {
  const navigation = useNavigation();

  return (
    <EmptyListState
      listName="open"
      actionLabel={translate('prayer.add')}
      actionIcon="plus"
      onAction={() => navigation.navigate('PrayerEditor')}
    />
  );
}
