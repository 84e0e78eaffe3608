import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {translate} from '../../logic/localization/translate';
import {RADIUS, SPACING} from '../../styles/metrics';
import {Row} from '../layout/Row';
import {ListCard} from '../lists/ListCard';

/** Renders a pulsing placeholder: a block when it has a `height`, else a card of `rowCount` rows. */
export function Skeleton({
  rowCount = 3,
  height,
  width,
  radius = RADIUS.card,
  style,
  testID,
}) {
  const {colors} = useTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));
  const fillStyle = {backgroundColor: colors.primaryContainer};

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, {duration: 900}), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-busy
      aria-label={translate('common.loading')}
      style={[{width}, pulseStyle, style]}
      testID={testID}>
      {height ? (
        <View style={[fillStyle, {height, borderRadius: radius}]} />
      ) : (
        <ListCard>
          {Array.from({length: rowCount}, (_, index) => (
            <Row key={index} style={styles.row}>
              <View style={[styles.tile, fillStyle]} />
              <View style={styles.lines}>
                <View style={[styles.title, fillStyle]} />
                <View style={[styles.subtitle, fillStyle]} />
              </View>
            </Row>
          ))}
        </ListCard>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: {height: 60, paddingHorizontal: SPACING.lg},
  tile: {width: 40, height: 40, borderRadius: RADIUS.tile},
  lines: {flex: 1, gap: SPACING.sm},
  title: {width: '65%', height: 14, borderRadius: RADIUS.pill},
  subtitle: {width: '40%', height: 10, borderRadius: RADIUS.pill},
});
