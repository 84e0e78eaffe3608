import {StyleSheet} from 'react-native';
import {useTheme} from 'react-native-paper';
import {
  BAR_FONT_SCALE,
  FLOATING_BUTTON_CLEARANCE,
  SPACING,
} from '../../styles/metrics';
import {useSnackbarOffset} from '../popups/useSnackbarOffset';
import {MaxFontScaleContext} from '../text/MaxFontScaleContext';
import {Button} from './Button';

/** Renders a primary button over the bottom right corner of a page. */
export function FloatingButton(buttonProps) {
  const {shadows} = useTheme();
  useSnackbarOffset(FLOATING_BUTTON_CLEARANCE);

  return (
    <MaxFontScaleContext value={BAR_FONT_SCALE}>
      <Button {...buttonProps} style={[styles.button, shadows.floating]} />
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  button: {position: 'absolute', right: SPACING.lg, bottom: SPACING.lg},
});
