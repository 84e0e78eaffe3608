import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppPressable} from '../../../components/buttons/AppPressable';
import {extendTestID} from '../../../components/extendTestID';
import {Card} from '../../../components/layout/Card';
import {Row} from '../../../components/layout/Row';
import {Notice} from '../../../components/states/Notice';
import {AppText} from '../../../components/text/AppText';
import {LinkedText} from '../../../components/text/LinkedText';
import {useFormatInstant} from '../../../data/useFormatInstant';
import {translate} from '../../../logic/localization/translate';
import {SPACING} from '../../../styles/metrics';
import {ProfileAvatar} from '../../profiles/ProfileAvatar';
import {PrayedButton} from '../PrayedButton';
import {RequestExcerpt} from '../RequestExcerpt';
import {RequestPendingMarker} from '../RequestPendingMarker';
import {useLastPrayed} from '../useLastPrayed';
import {useOpenRequest} from '../useOpenRequest';
import {AddedByText} from './AddedByText';
import {PrayingAvatars} from './PrayingAvatars';
import {useGroupNames} from './useGroupNames';

/** `groupId` is set on that group's own page, which then leaves out its name. */
export const SharedRequestCard = memo(({request, groupId, testID}) => {
  const openRequest = useOpenRequest(request, groupId);
  const formatInstant = useFormatInstant();
  const groupNames = useGroupNames(request.groupIds);
  const {hasPrayedToday} = useLastPrayed(request);
  const name = request.requestedForName;
  const isOpen = request.status === 'open';
  const captionParts = [
    name && translate('prayer.detail.requestedBy', {name}),
    !groupId && (groupNames || translate('sharedPrayer.sharedWithYou')),
    formatInstant(request.answeredAt ?? request.createdAt),
  ];

  return (
    <Card style={styles.card}>
      <AppPressable
        onPress={openRequest}
        style={styles.summary}
        testID={testID}>
        <Row gap={SPACING.sm}>
          <ProfileAvatar userId={request.addedById} size={36} />
          <View style={styles.byline}>
            <AddedByText
              request={request}
              variant="captionStrong"
              color="onSurface"
              numberOfLines={1}
            />
            <AppText variant="caption" numberOfLines={2}>
              {captionParts.filter(Boolean).slice(0, 2).join(' · ')}
            </AppText>
          </View>
        </Row>
        <RequestExcerpt
          title={request.title}
          details={isOpen ? request.details : null}
        />
        {!isOpen && (
          <Notice
            icon="white-balance-sunny"
            title={translate('sharedPrayer.answered')}>
            {Boolean(request.answerNote) && (
              <LinkedText
                variant="note"
                color="accent"
                linkColor="accent"
                numberOfLines={4}
                isInButton>
                {request.answerNote}
              </LinkedText>
            )}
          </Notice>
        )}
        <RequestPendingMarker request={request} />
      </AppPressable>
      <Row gap={SPACING.sm} isWrapping style={styles.footer}>
        <PrayingAvatars request={request} />
        {isOpen && (
          <PrayedButton
            request={request}
            hasPrayedToday={hasPrayedToday}
            isCompact
            style={styles.prayedButton}
            testID={extendTestID(testID, 'prayedButton')}
          />
        )}
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {padding: 0, gap: 0},
  summary: {gap: 6, padding: SPACING.lg, paddingBottom: SPACING.sm},
  byline: {flex: 1},
  // Keeps the button at the right edge when it wraps.
  prayedButton: {marginLeft: 'auto'},
  footer: {paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg},
});
