import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import {Card} from '../../../components/layout/Card';
import {Row} from '../../../components/layout/Row';
import {TimelineRow} from '../../../components/lists/TimelineRow';
import {AppIcon} from '../../../components/media/AppIcon';
import {AppText} from '../../../components/text/AppText';
import {LinkedText} from '../../../components/text/LinkedText';
import {SectionHeader} from '../../../components/text/SectionHeader';
import {useTimeZone} from '../../../data/localTime';
import {countDaysBetween, getMonthStart} from '../../../logic/calendar/dates';
import {getLocalDate} from '../../../logic/calendar/timeZones';
import {translate} from '../../../logic/localization/translate';
import {useFormatters} from '../../../services/useFormatters';
import {SPACING} from '../../../styles/metrics';
import {ForNameOverline} from '../ForNameOverline';
import {RequestExcerpt} from '../RequestExcerpt';
import {RequestPendingMarker} from '../RequestPendingMarker';
import {AddedByText} from '../shared/AddedByText';
import {useIsOwnRequest} from '../useIsOwnRequest';
import {useOpenRequest} from '../useOpenRequest';

/** Renders one timeline entry, with a month heading unless `previousAnsweredAt` is in the same month. */
export const AnsweredRow = memo(({request, previousAnsweredAt, testID}) => {
  const openRequest = useOpenRequest(request);
  const isOwn = useIsOwnRequest(request);
  const timeZone = useTimeZone();
  const {formatDate} = useFormatters();
  const date = getLocalDate(request.answeredAt, timeZone);
  const dayCount = countDaysBetween(
    getLocalDate(request.createdAt, timeZone),
    date,
  );
  const isFirstOfMonth =
    !previousAnsweredAt ||
    getMonthStart(getLocalDate(previousAnsweredAt, timeZone)) !==
      getMonthStart(date);

  return (
    <View style={styles.entry}>
      {isFirstOfMonth && (
        <SectionHeader title={formatDate(date, 'monthYear')} />
      )}
      <TimelineRow date={date}>
        <Card onPress={openRequest} style={styles.card} testID={testID}>
          <ForNameOverline request={request} numberOfLines={1} />
          <RequestExcerpt title={request.title} />
          {!isOwn && <AddedByText request={request} variant="caption" />}
          {Boolean(request.answerNote) && (
            <LinkedText variant="writing" numberOfLines={4} isInButton>
              {request.answerNote}
            </LinkedText>
          )}
          <Row gap={SPACING.sm} style={styles.duration}>
            <AppIcon name="white-balance-sunny" size={18} color="accent" />
            <AppText
              variant="captionStrong"
              color="accent"
              style={styles.durationText}>
              {translate('prayer.answer.duration', {
                count: Math.max(0, dayCount),
              })}
            </AppText>
          </Row>
          <RequestPendingMarker request={request} />
        </Card>
      </TimelineRow>
    </View>
  );
});

const styles = StyleSheet.create({
  entry: {gap: SPACING.sm},
  card: {gap: SPACING.xs},
  duration: {marginTop: SPACING.xs},
  durationText: {flex: 1},
});
