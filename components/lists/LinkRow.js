import {useNavigation} from '@react-navigation/native';

import {ListRow} from './ListRow';

/** Renders a `ListRow` that opens the route `routeName`. */
export function LinkRow({routeName, ...rowProps}) {
  const navigation = useNavigation();
  return (
    <ListRow onPress={() => navigation.navigate(routeName)} {...rowProps} />
  );
}
