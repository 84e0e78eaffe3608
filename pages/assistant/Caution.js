import {StyleSheet} from 'react-native';
import {useTheme} from 'react-native-paper';

import {Row} from '../../components/layout/Row';
import {AppIcon} from '../../components/media/AppIcon';
import {AppText} from '../../components/text/AppText';
import {translate} from '../../logic/localization/translate';
import {RADIUS, SPACING} from '../../styles/metrics';

/** It never scrolls away, so it is smaller than a `Notice`. */
export function Caution() {
  const {colors} = useTheme();

  return (
    <Row
      gap={SPACING.sm}
      style={[styles.caution, {backgroundColor: colors.accentContainer}]}>
      <AppIcon name="information-outline" size={20} color="accent" />
      <AppText variant="caption" color="accent" style={styles.text}>
        {translate('assistant.caution')}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  caution: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.tile,
  },
  text: {flex: 1},
});
