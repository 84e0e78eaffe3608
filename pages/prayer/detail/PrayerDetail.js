import {StyleSheet, View} from 'react-native';

import {Page} from '../../../components/layout/Page';
import {Notice} from '../../../components/states/Notice';
import {AppText} from '../../../components/text/AppText';
import {LinkedText} from '../../../components/text/LinkedText';
import {translate} from '../../../logic/localization/translate';
import {SPACING} from '../../../styles/metrics';
import {RequestReminders} from '../../reminders/RequestReminders';
import {RequestPassage} from '../RequestPassage';
import {RequestPendingMarker} from '../RequestPendingMarker';
import {AnswerCard} from './AnswerCard';
import {RequestActions} from './RequestActions';
import {RequestFacts} from './RequestFacts';
import {RequestFooter} from './RequestFooter';
import {RequestUpdates} from './RequestUpdates';

export function PrayerDetail({request, onDelete}) {
  return (
    <Page
      actions={<RequestActions request={request} onDelete={onDelete} />}
      footer={<RequestFooter request={request} />}
      testID="prayerDetail.page">
      <View style={styles.heading}>
        <AppText variant="display" role="heading">
          {request.title}
        </AppText>
        {Boolean(request.details) && (
          <LinkedText variant="writing">{request.details}</LinkedText>
        )}
        <RequestPendingMarker request={request} />
      </View>
      {request.status === 'archived' && (
        <Notice
          tone="info"
          icon="archive-outline"
          message={translate('prayer.detail.archived')}
        />
      )}
      {Boolean(request.answeredAt) && <AnswerCard request={request} />}
      {Boolean(request.osis) && <RequestPassage osis={request.osis} />}
      <RequestFacts request={request} />
      <RequestReminders request={request} />
      <RequestUpdates request={request} />
    </Page>
  );
}

const styles = StyleSheet.create({
  heading: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    paddingBottom: SPACING.xs,
  },
});
