import {StyleSheet, View} from 'react-native';
import {Divider, useTheme} from 'react-native-paper';

import {RADIUS, SPACING} from '../../styles/metrics';

/** Wraps one row of a `VirtualList`, so that consecutive rows look like a `ListCard`. */
export function CardSegment({isFirst, isLast, children}) {
  const {colors} = useTheme();

  return (
    <View
      style={[
        {backgroundColor: colors.surface},
        isFirst && styles.first,
        isLast && styles.last,
      ]}>
      {!isFirst && <Divider bold style={styles.divider} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  first: {borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card},
  last: {
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  divider: {marginHorizontal: SPACING.lg},
});
