import {StyleSheet} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import {useServices} from '../../services/ServicesContext';
import {TOUCH_TARGET} from '../../styles/metrics';
import {AppPressable} from './AppPressable';

/** Responds to a press with a light haptic and a spring, which Reanimated skips under Reduce Motion. */
export function CheckOffPressable({onPress, children, ...pressableProps}) {
  const {haptics} = useServices();
  const scale = useSharedValue(1);
  const springStyle = useAnimatedStyle(() => ({
    transform: [{scale: scale.get()}],
  }));

  function handlePress() {
    haptics.triggerLightImpact();
    scale.set(
      withSequence(
        withTiming(0.8, {duration: 60}),
        withSpring(1, {duration: 250, dampingRatio: 0.5}),
      ),
    );
    onPress();
  }

  return (
    <AppPressable
      onPress={handlePress}
      style={styles.touchTarget}
      {...pressableProps}>
      <Animated.View style={springStyle}>{children}</Animated.View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
