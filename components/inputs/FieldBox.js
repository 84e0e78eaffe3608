import {StyleSheet} from 'react-native';
import {useTheme} from 'react-native-paper';
import {CONTROL_HEIGHT, RADIUS} from '../../styles/metrics';
import {Row} from '../layout/Row';

/** Draws the outline of a field in its default, focused or invalid state. */
export function FieldBox({
  isFocused = false,
  isInvalid = false,
  style,
  children,
}) {
  const {colors} = useTheme();
  const validColor = isFocused ? colors.primary : colors.outline;
  const borderColor = isInvalid ? colors.error : validColor;

  return (
    <Row
      gap={0}
      style={[
        styles.box,
        {backgroundColor: colors.surface, borderColor},
        isFocused && {boxShadow: `0px 0px 0px 1px ${borderColor}`},
        style,
      ]}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  box: {minHeight: CONTROL_HEIGHT, borderRadius: RADIUS.card, borderWidth: 1},
});
