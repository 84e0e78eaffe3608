import {DISCIPLINES} from '@streamside/functions/domain/disciplines';
import {StyleSheet, View} from 'react-native';

import {Card} from '../../components/layout/Card';
import {IconTile} from '../../components/media/IconTile';
import {Notice} from '../../components/states/Notice';
import {AppText} from '../../components/text/AppText';
import {FormHeading} from '../../components/text/FormHeading';
import {translate} from '../../logic/localization/translate';
import {FIXED_SHAPE_FONT_SCALE, SPACING} from '../../styles/metrics';

export function SnapshotStep() {
  return (
    <>
      <FormHeading
        title={translate('onboarding.snapshot.title')}
        message={translate('onboarding.snapshot.message')}
      />
      <Card style={styles.grid}>
        {DISCIPLINES.map((discipline) => (
          <View key={discipline} style={styles.cell}>
            <IconTile discipline={discipline} size={56} />
            <AppText
              variant="label"
              align="center"
              maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}>
              {translate(`disciplines.${discipline}.shortName`)}
            </AppText>
          </View>
        ))}
      </Card>
      <Notice
        icon="clock-outline"
        title={translate('onboarding.snapshot.duration')}
        message={translate('onboarding.snapshot.reassurance')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.xl,
    paddingVertical: SPACING.xxl,
  },
  cell: {flexGrow: 1, flexBasis: '30%', alignItems: 'center', gap: SPACING.sm},
});
