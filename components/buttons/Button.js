import {ActivityIndicator, StyleSheet} from 'react-native';
import {useTheme} from 'react-native-paper';
import {
  CONTROL_HEIGHT,
  RADIUS,
  SPACING,
  TOUCH_TARGET,
} from '../../styles/metrics';
import {AppIcon} from '../media/AppIcon';
import {AppText} from '../text/AppText';
import {AppPressable} from './AppPressable';

const VARIANT_COLORS = {
  primary: {background: 'primary', content: 'onPrimary'},
  tonal: {background: 'primaryContainer', content: 'onPrimaryContainer'},
  outlined: {border: 'outline', content: 'onSurface'},
  text: {content: 'primary'},
  destructive: {background: 'error', content: 'onError'},
  destructiveText: {content: 'error'},
  heroLight: {background: 'heroButton', content: 'heroSurface'},
  heroOutlined: {border: 'heroOutline', content: 'onHero'},
  heroText: {content: 'onHero'},
};

/** Renders a labeled button that ignores presses while loading or disabled. */
export function Button({
  label,
  variant = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
  isCompact = false,
  style,
  ...pressableProps
}) {
  const {colors} = useTheme();
  const {
    background = 'transparent',
    border = 'transparent',
    content,
  } = VARIANT_COLORS[variant];

  return (
    <AppPressable
      aria-label={label}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      style={[
        styles.button,
        isCompact && styles.compact,
        isLoading && styles.loading,
        {backgroundColor: colors[background], borderColor: colors[border]},
        style,
      ]}
      {...pressableProps}>
      {isLoading && <ActivityIndicator aria-hidden color={colors[content]} />}
      {icon && !isLoading && <AppIcon name={icon} size={20} color={content} />}
      <AppText
        variant={isCompact ? 'label' : 'bodyStrong'}
        color={content}
        align="center"
        style={styles.label}>
        {label}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
  compact: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.tile,
  },
  loading: {opacity: 0.85},
  label: {flexShrink: 1},
});
