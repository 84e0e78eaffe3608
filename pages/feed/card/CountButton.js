import {StyleSheet} from 'react-native';

import {AppPressable} from '../../../components/buttons/AppPressable';
import {AppIcon} from '../../../components/media/AppIcon';
import {AppText} from '../../../components/text/AppText';
import {SPACING, TOUCH_TARGET} from '../../../styles/metrics';

/** Renders a compact icon and `text` in a full-size touch target. */
export function CountButton({
  icon,
  color = 'onSurfaceVariant',
  text,
  ...pressableProps
}) {
  return (
    <AppPressable style={styles.button} {...pressableProps}>
      <AppIcon name={icon} size={20} color={color} />
      <AppText variant="note" color={color}>
        {text}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.sm,
  },
});
