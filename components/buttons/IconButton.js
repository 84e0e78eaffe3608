import {StyleSheet} from 'react-native';
import {useTheme} from 'react-native-paper';
import {RADIUS, TOUCH_TARGET} from '../../styles/metrics';
import {AppIcon} from '../media/AppIcon';
import {AppPressable} from './AppPressable';

const VARIANT_COLORS = {
  plain: {background: 'transparent', content: 'onSurface'},
  tonal: {background: 'primaryContainer', content: 'onPrimaryContainer'},
  primary: {background: 'primary', content: 'onPrimary'},
};

/** Renders a round icon-only button whose accessible name is `label`. */
export function IconButton({
  icon,
  label,
  variant = 'plain',
  color,
  size,
  style,
  ...pressableProps
}) {
  const {colors} = useTheme();
  const {background, content} = VARIANT_COLORS[variant];

  return (
    <AppPressable
      aria-label={label}
      style={[styles.button, {backgroundColor: colors[background]}, style]}
      {...pressableProps}>
      <AppIcon name={icon} size={size} color={color ?? content} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
