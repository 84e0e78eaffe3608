import {StyleSheet} from 'react-native';
import {SPACING} from '../../styles/metrics';
import {AppIcon} from '../media/AppIcon';
import {AppText} from '../text/AppText';
import {FieldBox} from './FieldBox';

/** Draws a field that opens a picker: `text`, which is a placeholder unless `hasValue`, and `icon`. */
export function PickerBox({text, hasValue, icon, isInvalid, numberOfLines}) {
  return (
    <FieldBox isInvalid={isInvalid} style={styles.box}>
      <AppText
        color={hasValue ? 'onSurface' : 'onSurfaceVariant'}
        numberOfLines={numberOfLines}
        style={styles.text}>
        {text}
      </AppText>
      <AppIcon name={icon} size={22} color="primary" />
    </FieldBox>
  );
}

const styles = StyleSheet.create({
  box: {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm},
  text: {flex: 1},
});
