import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';

import {Row} from '../../../components/layout/Row';
import {AppIcon} from '../../../components/media/AppIcon';
import {AppText} from '../../../components/text/AppText';
import {LinkedText} from '../../../components/text/LinkedText';
import {translate} from '../../../logic/localization/translate';
import {useFormatters} from '../../../services/useFormatters';
import {FIXED_SHAPE_FONT_SCALE, RADIUS, SPACING} from '../../../styles/metrics';

export function TaskRow({number, task, completionDate, isCurrent}) {
  const {colors} = useTheme();
  const {formatDate} = useFormatters();
  const markerStyle = {
    backgroundColor: completionDate ? colors.primary : colors.background,
    borderColor: isCurrent ? colors.primary : colors.transparent,
  };

  return (
    <Row style={styles.row}>
      <View style={[styles.marker, markerStyle]}>
        {completionDate ? (
          <AppIcon name="check-bold" size={16} color="onPrimary" />
        ) : (
          <AppText
            variant="label"
            maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}>
            {number}
          </AppText>
        )}
      </View>
      <View style={styles.text}>
        <LinkedText variant="bodySmall">{task}</LinkedText>
        {completionDate && (
          <AppText variant="caption">
            {translate('challenges.detail.doneOn', {
              number,
              date: formatDate(completionDate, 'shortMonthDay'),
            })}
          </AppText>
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md},
  marker: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 2,
  },
  text: {flex: 1, gap: 2},
});
