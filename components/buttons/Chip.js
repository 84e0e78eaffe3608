import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {RADIUS, SPACING, TOUCH_TARGET} from '../../styles/metrics';
import {Row} from '../layout/Row';
import {AppIcon} from '../media/AppIcon';
import {AppText} from '../text/AppText';
import {AppPressable} from './AppPressable';

const TONE_COLORS = {
  surface: {
    background: 'surface',
    border: 'outlineVariant',
    content: 'onSurfaceVariant',
  },
  inset: {background: 'background', content: 'onSurfaceVariant'},
  tonal: {background: 'primaryContainer', content: 'onPrimaryContainer'},
};
const SELECTED_COLORS = {background: 'primary', content: 'onPrimary'};

/** Renders a pill, which is a button with `onPress` and a static tag without. */
export function Chip({
  label,
  icon,
  trailingIcon,
  color,
  tone = 'surface',
  isSelected = false,
  maxFontSizeMultiplier,
  onPress,
  ...containerProps
}) {
  const {colors} = useTheme();
  const {
    background,
    border = background,
    content,
  } = isSelected ? SELECTED_COLORS : TONE_COLORS[tone];
  const contentColor = color && !isSelected ? color : content;
  const pill = (
    <Row
      gap={SPACING.xs}
      style={[
        styles.pill,
        {backgroundColor: colors[background], borderColor: colors[border]},
      ]}>
      {icon && <AppIcon name={icon} size={16} color={contentColor} />}
      <AppText
        variant="label"
        color={contentColor}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && (
        <AppIcon name={trailingIcon} size={16} color={contentColor} />
      )}
    </Row>
  );

  if (!onPress) {
    return <View {...containerProps}>{pill}</View>;
  }
  return (
    <AppPressable
      aria-label={label}
      onPress={onPress}
      style={styles.touchTarget}
      {...containerProps}>
      {pill}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
  },
  pill: {
    minHeight: 34,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
  },
  label: {flexShrink: 1},
});
