import {StyleSheet} from 'react-native';
import {useTheme} from 'react-native-paper';
import {FLOATING_BUTTON_CLEARANCE, SPACING} from '../../styles/metrics';
import {useSnackbarOffset} from '../popups/useSnackbarOffset';
import {Button} from './Button';

/** Renders a primary button over the bottom right corner of a page. */
export function FloatingButton(buttonProps) {
  const {shadows} = useTheme();
  useSnackbarOffset(FLOATING_BUTTON_CLEARANCE);

  return <Button {...buttonProps} style={[styles.button, shadows.floating]} />;
}

const styles = StyleSheet.create({
  button: {position: 'absolute', right: SPACING.lg, bottom: SPACING.lg},
});
