import {StyleSheet} from 'react-native';
import {useTheme} from 'react-native-paper';

import {AppPressable} from '../../../components/buttons/AppPressable';
import {Row} from '../../../components/layout/Row';
import {AppText} from '../../../components/text/AppText';
import {translate} from '../../../logic/localization/translate';
import {RADIUS, SPACING} from '../../../styles/metrics';

export const OFFER_HEIGHT = 64;

export function OfferOption({offer, isSelected, ...pressableProps}) {
  const {colors} = useTheme();
  const {period, displayPrice, savingsPercent} = offer;

  return (
    <AppPressable
      role="radio"
      aria-checked={isSelected}
      style={[
        styles.option,
        isSelected && styles.selected,
        {
          backgroundColor: colors.surface,
          borderColor: isSelected ? colors.primary : colors.outline,
        },
      ]}
      {...pressableProps}>
      <Row gap={SPACING.xs} justify="space-between" isWrapping>
        <AppText variant="label">
          {translate(`billing.periods.${period}.name`)}
        </AppText>
        {savingsPercent > 0 && (
          <AppText variant="badge" color="primary">
            {translate('billing.host.savings', {savingsPercent})}
          </AppText>
        )}
      </Row>
      <AppText variant="bodyStrong">
        {translate(`billing.periods.${period}.price`, {displayPrice})}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexGrow: 1,
    minWidth: '45%',
    minHeight: OFFER_HEIGHT,
    justifyContent: 'center',
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
  selected: {borderWidth: 2, padding: SPACING.md - 1},
});
