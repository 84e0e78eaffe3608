import {useNavigation} from '@react-navigation/native';
import {hasAudience} from '@streamside/functions/domain/prayerRequests';
import {memo} from 'react';
import {StyleSheet} from 'react-native';

import {AppPressable} from '../../../components/buttons/AppPressable';
import {extendTestID} from '../../../components/extendTestID';
import {Card} from '../../../components/layout/Card';
import {Row} from '../../../components/layout/Row';
import {AppText} from '../../../components/text/AppText';
import {SPACING} from '../../../styles/metrics';
import {ForNameOverline} from '../ForNameOverline';
import {PrayedButton} from '../PrayedButton';
import {RequestExcerpt} from '../RequestExcerpt';
import {RequestPendingMarker} from '../RequestPendingMarker';
import {AudienceCaption} from '../shared/AudienceCaption';
import {useLastPrayed} from '../useLastPrayed';

/** Reads its own commit, so that “I prayed” renders no other row. */
export const RequestRow = memo(({request, testID}) => {
  const navigation = useNavigation();
  const {caption, hasPrayedToday} = useLastPrayed(request);

  return (
    <Card style={styles.card}>
      <AppPressable
        onPress={() =>
          navigation.navigate('PrayerDetail', {requestId: request.id})
        }
        style={styles.summary}
        testID={testID}>
        <ForNameOverline request={request} color="primary" numberOfLines={1} />
        <RequestExcerpt title={request.title} details={request.details} />
        {hasAudience(request) && <AudienceCaption request={request} />}
        <RequestPendingMarker request={request} />
      </AppPressable>
      <Row gap={SPACING.sm} isWrapping style={styles.footer}>
        <AppText variant="caption" style={styles.caption}>
          {caption}
        </AppText>
        <PrayedButton
          request={request}
          hasPrayedToday={hasPrayedToday}
          isCompact
          testID={extendTestID(testID, 'prayedButton')}
        />
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {padding: 0, gap: 0},
  summary: {gap: SPACING.xs, padding: SPACING.lg, paddingBottom: SPACING.sm},
  footer: {paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg},
  caption: {flexGrow: 1, flexBasis: 96},
});
