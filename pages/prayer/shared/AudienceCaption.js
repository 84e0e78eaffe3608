import {StyleSheet} from 'react-native';

import {Row} from '../../../components/layout/Row';
import {AppIcon} from '../../../components/media/AppIcon';
import {AppText} from '../../../components/text/AppText';
import {usePrayerSummary} from '../../../data/sharedPrayers';
import {translate} from '../../../logic/localization/translate';
import {SPACING} from '../../../styles/metrics';
import {useAudienceLabel} from './useAudienceLabel';

/** Renders the audience and praying count of one of the member's own shared requests. */
export function AudienceCaption({request}) {
  const audience = useAudienceLabel(request);
  const {prayingIds} = usePrayerSummary(request.id);

  if (!audience) {
    return null;
  }
  return (
    <Row gap={SPACING.sm} style={styles.row}>
      <AppIcon name="account-multiple-outline" size={18} color="primary" />
      <AppText
        variant="captionStrong"
        color="primary"
        numberOfLines={2}
        style={styles.text}>
        {translate('sharedPrayer.audience.withCount', {
          audience,
          count: prayingIds.length,
        })}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {marginTop: SPACING.xs},
  text: {flex: 1},
});
