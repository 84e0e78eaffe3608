import {useContext} from 'react';
import {StyleSheet, View} from 'react-native';

import {ServicesContext} from '../../services/ServicesContext';

/** Centers its children within `services.columnWidth`. A phone sets no width. */
export function Column({style, children}) {
  const maxWidth = useContext(ServicesContext)?.columnWidth;

  if (!maxWidth) {
    return children;
  }
  return <View style={[styles.column, {maxWidth}, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  column: {
    flex: 1,
    width: '100%',
    alignSelf: 'center',
    pointerEvents: 'box-none',
  },
});
