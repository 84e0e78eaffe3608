import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import Svg, {Circle} from 'react-native-svg';
import {AppIcon} from '../media/AppIcon';
import {AppText} from '../text/AppText';
import {CheckOffPressable} from './CheckOffPressable';

const SIZE = 36;
const CENTER = SIZE / 2;
const RING = {cx: CENTER, cy: CENTER, r: 16, strokeWidth: 3};
const CIRCUMFERENCE = 2 * Math.PI * RING.r;
const MAX_FRACTION_LENGTH = 4;

/** Renders a button that shows `count` of `target` as a ring, filled when complete. */
export function CounterRing({count, target, label, ...pressableProps}) {
  const {colors} = useTheme();
  const isComplete = count >= target;
  const fraction = `${count}/${target}`;

  return (
    <CheckOffPressable aria-label={label} {...pressableProps}>
      <Svg width={SIZE} height={SIZE}>
        <Circle
          {...RING}
          fill={isComplete ? colors.primary : 'none'}
          stroke={isComplete ? colors.primary : colors.primaryContainer}
        />
        {count > 0 && !isComplete && (
          <Circle
            {...RING}
            fill="none"
            stroke={colors.primary}
            strokeLinecap="round"
            strokeDasharray={[(CIRCUMFERENCE * count) / target, CIRCUMFERENCE]}
            transform={`rotate(-90 ${CENTER} ${CENTER})`}
          />
        )}
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.center]}>
        {isComplete ? (
          <AppIcon name="check-bold" size={18} color="onPrimary" />
        ) : (
          <AppText variant="badge" color="primary" allowFontScaling={false}>
            {fraction.length > MAX_FRACTION_LENGTH ? count : fraction}
          </AppText>
        )}
      </View>
    </CheckOffPressable>
  );
}

const styles = StyleSheet.create({
  center: {alignItems: 'center', justifyContent: 'center'},
});
