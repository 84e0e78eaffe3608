import {StyleSheet, View} from 'react-native';

import {Notice} from '../../../components/states/Notice';
import {LinkedText} from '../../../components/text/LinkedText';
import {LinkedParagraphs} from '../../../components/text/LinkedParagraphs';
import {translate} from '../../../logic/localization/translate';
import {SPACING} from '../../../styles/metrics';
import {RequestPassage} from '../RequestPassage';
import {RequestPendingMarker} from '../RequestPendingMarker';
import {AnswerCard} from './AnswerCard';
import {RequestFacts} from './RequestFacts';

/** A longer title would fill a small screen at the display size. */
const MAX_DISPLAY_TITLE_LENGTH = 50;

/** Renders the part of a detail page that the owner and the audience of `request` both see. */
export function RequestContent({request}) {
  return (
    <>
      <View style={styles.heading}>
        <LinkedText
          variant={
            request.title.length > MAX_DISPLAY_TITLE_LENGTH
              ? 'headline'
              : 'display'
          }
          role="heading">
          {request.title}
        </LinkedText>
        {Boolean(request.details) && (
          <LinkedParagraphs variant="writing">
            {request.details}
          </LinkedParagraphs>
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
    </>
  );
}

const styles = StyleSheet.create({
  heading: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    paddingBottom: SPACING.xs,
  },
});
